import type { Services } from '../services/services';

export function registerBackgroundTask(_services: Services): void {}
