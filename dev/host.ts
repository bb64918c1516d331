import type { Services } from '../src/services/services';
import type { DevOptions } from './options';

/** What differs between the preview in a browser and the dev entry on a phone. */
export interface DevHost extends Pick<Services, 'openDatabase' | 'keyValueStore' | 'DateTimePicker'> {
  options: DevOptions;
}
