import type { ReactElement } from 'react';

import { unavailableServices } from '../src/platform/tv/unavailableServices';
import { getRuntime } from '../src/services/getRuntime';
import type { Services } from '../src/services/services';
import { chosenCityValue, weatherCacheValue } from '../src/services/weather/weatherValues';
import { TvApp } from '../src/tv/TvApp';
import type { DevEnvironment } from './environment';
import { createFakeCloud } from './fakeCloud';

/** The TV app on the storage that the scenario seeded. Only the `fresh` scenario is signed out. */
export async function createTvPreview(
  phoneServices: Services,
  environment: DevEnvironment,
): Promise<ReactElement> {
  const cloud = createFakeCloud(environment);
  cloud.accountId = environment.scenario === 'fresh' ? null : 'owner';
  const services = { ...phoneServices, ...unavailableServices, cloud };

  // A TV has no location, so the sample's city becomes the chosen one.
  const { deviceValues } = await getRuntime(services);
  const city = deviceValues.get(chosenCityValue) ?? deviceValues.get(weatherCacheValue)?.location;
  await deviceValues.set(chosenCityValue, city ?? null);
  return <TvApp services={services} />;
}
