import type { QueryContext } from '../context';
import { toLocalDate } from '../dates/localDate';
import { describeRecord, type CollectionName } from '../records/collections';
import { voiceActionSchema, type VoiceAction } from './actions';

export interface FormLink {
  path: string;
  /** Saving the form writes a record of this collection. */
  collection: CollectionName;
}

function buildLink(collection: CollectionName, parameters: Record<string, string | number>): FormLink {
  const pairs = Object.entries(parameters).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const screenPath = collection === 'captureItem' ? 'capture' : `form/${collection}`;
  return { path: `/${screenPath}?${pairs.join('&')}`, collection };
}

/** The link to the form that holds the action's values. Null for an action that has no form. */
export function buildFormLink(action: VoiceAction): FormLink | null {
  const date = toLocalDate(new Date(action.spokenAt));
  switch (action.type) {
    case 'capture':
      return buildLink('captureItem', { text: action.text });
    case 'logFuel': {
      const { target, odometer, volume, cost } = action;
      return buildLink('fuelLog', { vehicleId: target.id, date, odometer, volume, cost });
    }
    case 'logService': {
      const { target, odometer, text, cost } = action;
      return buildLink('serviceLog', { vehicleId: target.id, date, odometer, description: text, cost });
    }
    case 'updateMileage':
      return buildLink('mileageLog', { vehicleId: action.target.id, date, odometer: action.odometer });
    case 'createTrip': {
      const { text, startDate, endDate } = action;
      return buildLink('trip', { name: text, destination: text, startDate, endDate });
    }
    case 'createNote':
      return buildLink('note', { title: action.text });
    default:
      return null;
  }
}

export interface ConfirmationParameters {
  type: string;
  id?: string;
  text?: string;
  count?: string;
}

const TARGET_COLLECTIONS = new Map<string, 'task' | 'routine' | 'delivery' | 'note'>([
  ['finishTask', 'task'],
  ['logRoutine', 'routine'],
  ['markDeliveryArrived', 'delivery'],
  ['appendToNote', 'note'],
]);

async function loadValues(context: QueryContext, { type, id, text, count }: ConfirmationParameters) {
  if (type === 'setUnreadMailCount') return /^\d{1,9}$/.test(count ?? '') ? { count: Number(count) } : null;
  const collection = TARGET_COLLECTIONS.get(type);
  const record = collection && typeof id === 'string' && (await context.reader.getRecord(collection, id));
  if (!record) return null;
  const date = (record.collection === 'task' && record.dueDate) || undefined;
  return { target: { id, title: describeRecord(record, context)?.title, date }, text: text || undefined };
}

/** The action that a `mirador://confirm/…` link asks for. Null when the link is incomplete or its record is gone. */
export async function readLinkedAction(
  context: QueryContext,
  actionId: string,
  parameters: ConfirmationParameters,
): Promise<VoiceAction | null> {
  const values = await loadValues(context, parameters);
  const header = { id: actionId, spokenAt: context.now.toISOString(), type: parameters.type };
  return values && (voiceActionSchema.safeParse({ ...header, ...values }).data ?? null);
}
