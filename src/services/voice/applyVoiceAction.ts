import type { RecordChange } from '../../domain/records/changes';
import type { VoiceAction } from '../../domain/voice/actions';
import { runVoiceAction } from '../../domain/voice/commands';
import { storeUnreadCount } from '../mail/storeUnreadCount';
import type { Runtime } from '../runtime';

/** Applying an action twice is the same as applying it once. Resolves to the changes that undo it. */
export async function applyVoiceAction(runtime: Runtime, action: VoiceAction): Promise<RecordChange[]> {
  if (action.type !== 'setUnreadMailCount') {
    return runtime.commitChanges((context) => runVoiceAction(context, action));
  }
  await storeUnreadCount(runtime, action.count, new Date(action.spokenAt));
  return [];
}
