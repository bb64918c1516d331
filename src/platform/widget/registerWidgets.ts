import type { Services } from '../../services/services';

export function registerWidgets(_services: Services): void {}
