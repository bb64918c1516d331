import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { App } from '../src/App';
import { deviceHaptics, deviceLifecycle, deviceLinks } from '../src/platform/system';
import { defineDeviceValue } from '../src/services/deviceValues';
import { getRuntime } from '../src/services/getRuntime';
import { updatePreferences } from '../src/services/preferences';
import type { Services } from '../src/services/services';
import { createFakeServices } from './fakeServices';
import { devOptionsSchema, REGIONS, type DevOptions } from './options';
import { seedScenario } from './sample/seedScenario';

/** The options that the stored data was last prepared with. Null before the first launch of a scenario. */
const appliedOptionsValue = defineDeviceValue('devOptions', z.nullable(devOptionsSchema), null);

async function applyOptions(services: Services, options: DevOptions): Promise<void> {
  const runtime = await getRuntime(services);
  const { deviceValues } = runtime;
  const appliedOptions = deviceValues.get(appliedOptionsValue);
  if (appliedOptions === null) await seedScenario(runtime, options.scenario);
  if (appliedOptions?.theme !== options.theme)
    await updatePreferences(deviceValues, { theme: options.theme });
  if (appliedOptions?.language !== options.language)
    await updatePreferences(deviceValues, { language: options.language });
  await deviceValues.set(appliedOptionsValue, options);
}

async function createDevServices(): Promise<Services> {
  const { createHost } =
    typeof document === 'undefined' ? await import('./phoneHost') : await import('./browserHost');
  const { options, ...hostServices } = createHost();
  const { scenario, language, region = language === 'es' ? 'ES' : 'US' } = options;
  const failureModes = Object.fromEntries(options.fail.split(',').map((entry) => entry.split(':')));
  const getNow = () => new Date(Date.now() + options.clockOffsetMs);
  const services: Services = {
    ...createFakeServices({ scenario, language, getNow, failureModes }),
    ...hostServices,
    getRegion: () => ({ ...REGIONS[region], language }),
    createId: randomUUID,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    haptics: deviceHaptics,
  };
  await applyOptions(services, options);
  return services;
}

const servicesPromise = createDevServices();

function DevApp() {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void servicesPromise.then(setServices), []);
  return services && <App services={services} />;
}

registerRootComponent(DevApp);
