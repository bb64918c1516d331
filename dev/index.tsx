import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { deviceLifecycle } from '../src/platform/lifecycle';
import { deviceHaptics, deviceLinks } from '../src/platform/system';
import { getRuntime } from '../src/services/getRuntime';
import { updatePreferences } from '../src/services/preferences';
import type { Services } from '../src/services/services';
import { parseFailureModes, type DevEnvironment } from './environment';
import { addReadFailures } from './failingDatabase';
import { createFakeServices } from './fakeServices';
import { devOptionsSchema, REGIONS, type DevOptions } from './options';
import { seedScenario } from './sample/seedScenario';
import { createTvPreview } from './tvPreview';

// Outside the app's own keys, so that "Delete all data" does not make the next launch seed again.
const APPLIED_OPTIONS_KEY = 'dev:appliedOptions';

/** Seeds the scenario on its first launch. Later, only a theme or language that has changed is applied. */
async function applyOptions(services: Services, options: DevOptions): Promise<void> {
  const runtime = await getRuntime(services);
  const [entry] = await services.keyValueStore.multiGet([APPLIED_OPTIONS_KEY]);
  const appliedOptions = entry?.[1] ? devOptionsSchema.parse(JSON.parse(entry[1])) : null;
  const { scenario, theme, language } = options;
  if (appliedOptions === null) await seedScenario(runtime, scenario);
  if (appliedOptions?.theme !== theme) await updatePreferences(runtime.deviceValues, { theme });
  if (appliedOptions?.language !== language) await updatePreferences(runtime.deviceValues, { language });
  await services.keyValueStore.setItem(APPLIED_OPTIONS_KEY, JSON.stringify(options));
}

async function createDevApp(): Promise<ReactElement> {
  const { createHost } =
    typeof document === 'undefined' ? await import('./phoneHost') : await import('./browserHost');
  const { options, ...hostServices } = createHost();
  const { scenario, language, region = language === 'es' ? 'ES' : 'US' } = options;
  const getNow = () => new Date(Date.now() + options.clockOffsetMs);
  const { database: databaseFailureMode, ...failureModes } = parseFailureModes(options.fail);
  const environment: DevEnvironment = { scenario, language, getNow, failureModes };
  const services: Services = {
    ...createFakeServices(environment),
    ...hostServices,
    openDatabase: async () => addReadFailures(await hostServices.openDatabase(), environment),
    getRegion: () => ({ ...REGIONS[region], language }),
    createId: randomUUID,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    haptics: deviceHaptics,
  };
  await applyOptions(services, options);
  // The interface benchmark times the launch from here, after any seeding.
  performance.mark('services-ready');
  const app =
    options.frame === 'tv' ? await createTvPreview(services, environment) : <App services={services} />;
  // Set last, so that a failing database has been opened and seeded.
  environment.failureModes.database = databaseFailureMode;
  return app;
}

const appPromise = createDevApp();

function DevApp() {
  const [app, setApp] = useState<ReactElement | null>(null);
  useEffect(() => void appPromise.then(setApp), []);
  return app;
}

registerRootComponent(DevApp);
