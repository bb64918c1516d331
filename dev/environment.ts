import type { Language } from '../src/domain/settings';
import type { Scenario } from './options';

/** What the fakes are built from. */
export interface DevEnvironment {
  scenario: Scenario;
  language: Language;
  getNow(): Date;
  /** By service name. Every fake knows `slow`, `hang` and `error`; some add their own. Changes apply at once. */
  failureModes: Record<string, string | undefined>;
}

const SLOW_DELAY_MS = 2500;

/** False when the scenario starts without any data, on the device as well as in the app. */
export function hasSampleData({ scenario }: Pick<DevEnvironment, 'scenario'>): boolean {
  return scenario !== 'fresh' && scenario !== 'empty';
}

/** Reads the preview's `fail` option, such as `weather:error,calendar:hang`. */
export function parseFailureModes(text: string): DevEnvironment['failureModes'] {
  return Object.fromEntries(text.split(',').map((entry) => entry.split(':')));
}

/** Each fake awaits this first. */
export async function simulateFailure({ failureModes }: DevEnvironment, serviceName: string): Promise<void> {
  const mode = failureModes[serviceName];
  if (mode === 'error') throw new Error(`The fake "${serviceName}" is in failure mode "error"`);
  if (mode === 'hang') await new Promise(() => undefined);
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}
