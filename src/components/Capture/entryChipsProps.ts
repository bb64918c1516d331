import type { CaptureTarget, EntryOf } from '../../domain/capture/captureEntry';
import type { KnownRecords } from '../../domain/capture/knownRecords';

export interface EntryChipsProps<Target extends CaptureTarget> {
  entry: EntryOf<Target>;
  known: KnownRecords;
  onChange(changes: Partial<EntryOf<Target>>): void;
}
