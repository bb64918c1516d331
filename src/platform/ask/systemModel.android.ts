import { Unsupported } from '../../domain/errors';
import type { SystemModel } from './systemModelTypes';

/** Android's on-device model is reached through ML Kit, which reports usage to Google, so it is not used. */
export const systemModel: SystemModel = {
  isAvailable: () => false,
  generateObject: () => Promise.reject(new Unsupported('on-device model')),
};
