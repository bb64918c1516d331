import type { Services } from '../../services/services';

/** iOS runs widgets in their own extension, so the app has no handler to register. */
export function registerWidgets(_services: Services): void {}
