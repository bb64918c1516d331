import type { RecordChange } from '../../domain/records/changes';
import type { VoiceAction } from '../../domain/voice/actions';
import type { runVoiceAction } from '../../domain/voice/commands';
import { storeUnreadCount } from '../mail/storeUnreadCount';
import type { Runtime } from '../runtime';

/** `runCommand` decides whether a receipt is written. Resolves to the changes that undo the action. */
export async function applyVoiceAction(
  runtime: Runtime,
  action: VoiceAction,
  runCommand: typeof runVoiceAction,
): Promise<RecordChange[]> {
  if (action.type !== 'setUnreadMailCount') {
    return runtime.commitChanges((context) => runCommand(context, action));
  }
  await storeUnreadCount(runtime, action.count, new Date(action.spokenAt));
  return [];
}
