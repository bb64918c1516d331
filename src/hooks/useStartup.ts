import { useEffect, useState } from 'react';

import { getRuntime } from '../services/getRuntime';
import type { Runtime } from '../services/runtime';
import type { Services } from '../services/services';

export type Startup =
  | { status: 'opening' }
  | { status: 'open'; runtime: Runtime }
  | { status: 'failed'; error: unknown; retry(): void };

export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  useEffect(() => {
    function openApp() {
      getRuntime(services).then(
        (runtime) => setStartup({ status: 'open', runtime }),
        (error: unknown) => setStartup({ status: 'failed', error, retry: openApp }),
      );
    }
    openApp();
  }, [services]);
  return startup;
}
