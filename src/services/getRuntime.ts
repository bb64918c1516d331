import { openRuntime, type Runtime } from './runtime';
import type { Services } from './services';

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/** Screens and headless tasks in one process share a runtime, and so one write lock. A failure is not cached. */
export function getRuntime(services: Services): Promise<Runtime> {
  let runtime = runtimes.get(services);
  if (!runtime) {
    runtime = openRuntime(services);
    runtimes.set(services, runtime);
    runtime.catch(() => runtimes.delete(services));
  }
  return runtime;
}
