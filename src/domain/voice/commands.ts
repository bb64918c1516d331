import { markDeliveryArrived } from '../areas/deliveries/commands';
import { saveVehicleLog } from '../areas/garage/commands';
import { logInteraction } from '../areas/people/commands';
import { logRoutine } from '../areas/routines/commands';
import { checkOffTask, getTaskCompletion } from '../areas/tasks/commands';
import { saveTrip, saveTripItem } from '../areas/travel/commands';
import { captureText } from '../capture/commands';
import type { CommandContext } from '../context';
import { toLocalDate } from '../dates/localDate';
import { toMinorUnits } from '../numbers/money';
import { deriveRecordId, patchRecord, putRecord, type RecordChange } from '../records/changes';
import { requireRecord } from '../records/requireRecord';
import type { ActionOf, VoiceAction } from './actions';

/** The unread count is a device value and not a record. */
type RecordAction = Exclude<VoiceAction, { type: 'setUnreadMailCount' }>;

/** Takes the present context: the odometer rule must see that a reading of an earlier day is not the latest. */
function saveReading(context: CommandContext, action: ActionOf<'logFuel' | 'logService' | 'updateMileage'>) {
  const id = context.createId();
  const date = toLocalDate(new Date(action.spokenAt));
  const reading = { vehicleId: action.target.id, date, odometer: action.odometer };
  if (action.type === 'updateMileage') return saveVehicleLog(context, 'mileageLog', id, reading);
  const { currency } = context.settings;
  const expense = { ...reading, currency, costMinor: toMinorUnits(action.cost, currency) };
  return action.type === 'logFuel'
    ? saveVehicleLog(context, 'fuelLog', id, { ...expense, volume: action.volume })
    : saveVehicleLog(context, 'serviceLog', id, { ...expense, description: action.text });
}

/**
 * `target.date` comes from a catalog that may be days old. An occurrence that is due by the spoken day
 * is completed whatever that date is, and a later one only when the user chose it.
 */
async function completeOccurrence(context: CommandContext, { target }: ActionOf<'finishTask'>) {
  const task = await requireRecord(context, 'task', target.id);
  const completion = getTaskCompletion(task);
  const isDue = task.dueDate !== null && task.dueDate <= context.today;
  return checkOffTask(context, isDue ? completion : { ...completion, date: target.date ?? null });
}

async function appendToNote(context: CommandContext, { target, text }: ActionOf<'appendToNote'>) {
  const note = await requireRecord(context, 'note', target.id);
  return [patchRecord('note', note.id, { body: [note.body, text].filter(Boolean).join('\n') })];
}

/** Runs the action's command as of `spokenAt`. */
export async function runVoiceAction(
  presentContext: CommandContext,
  action: RecordAction,
): Promise<RecordChange[]> {
  const now = new Date(action.spokenAt);
  const context = { ...presentContext, now, today: toLocalDate(now) };
  const { createId } = context;

  switch (action.type) {
    case 'capture':
      return captureText(context, action.text, 'dictated');
    case 'logFuel':
    case 'logService':
    case 'updateMileage':
      return saveReading(presentContext, action);
    case 'addPackingItem':
    case 'addTripTodo': {
      const list = action.type === 'addPackingItem' ? 'packing' : 'todo';
      return saveTripItem(context, createId(), { tripId: action.target.id, list, text: action.text });
    }
    case 'createTrip': {
      const { text, startDate, endDate } = action;
      return saveTrip(context, createId(), { name: text, destination: text, startDate, endDate });
    }
    case 'logRoutine':
      await requireRecord(context, 'routine', action.target.id);
      return logRoutine(context, action.target.id, context.today);
    case 'logContact':
      return logInteraction(context, createId(), { personId: action.target.id, type: action.contactType });
    case 'finishTask':
      return completeOccurrence(context, action);
    case 'markDeliveryArrived':
      await requireRecord(context, 'delivery', action.target.id);
      return markDeliveryArrived(context, action.target.id);
    case 'createNote':
      return [putRecord('note', createId(), { title: action.text })];
    case 'appendToNote':
      return appendToNote(context, action);
  }
}

export function getReceiptId(actionId: string): string {
  return deriveRecordId('voiceReceipt', actionId);
}

/** For an action that may be delivered again. Its receipt is among the changes, so a second run has none. */
export async function runVoiceActionOnce(
  context: CommandContext,
  action: RecordAction,
  origin: 'watch' | null = null,
): Promise<RecordChange[]> {
  const receiptId = getReceiptId(action.id);
  if (await context.reader.getRecord('voiceReceipt', receiptId)) return [];
  // The receipt is written first, because the latest write cannot be discarded.
  return [putRecord('voiceReceipt', receiptId, { origin }), ...(await runVoiceAction(context, action))];
}
