import { createNodeServices } from '../dev/node/nodeServices';
import { seedScenario } from '../dev/sample/seedScenario';
import { getRuntime } from '../src/services/getRuntime';

/**
 * The app without screens, on real SQLite and the fakes. By default it is Tuesday 2027-01-12 10:00
 * in New York, in English, onboarded, with no data and every permission skipped.
 *
 * Takes the options of `createNodeServices`, and also `records` (changes to commit first),
 * `permissions` (statuses by name) and `services` (members to replace).
 */
export async function createTestRuntime({
  records = [],
  permissions = {},
  services: overrides = {},
  ...options
} = {}) {
  const { services: defaultServices, ...controls } = createNodeServices(options);
  const services = { ...defaultServices, ...overrides };
  Object.assign(defaultServices.permissions.statuses, permissions);
  const runtime = await getRuntime(services);
  await seedScenario(runtime, controls.environment.scenario);
  await runtime.commitChanges(records);
  return {
    ...controls,
    services,
    runtime,
    reader: runtime.repository.reader,
    context: runtime.createContext(),
  };
}
