import { normalizeText } from '../../../utils/text';
import type { CommandContext } from '../../context';
import { CommandError } from '../../errors';
import { patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';
import { requireRecord } from '../../records/requireRecord';
import { listTripItems } from './queries';

export type Trip = RecordOf<'trip'>;
export type TripItem = RecordOf<'tripItem'>;

export function saveTrip({ t }: CommandContext, id: string, fields: InputOf<'trip'>): RecordChange[] {
  if (fields.endDate < fields.startDate) {
    throw new CommandError(`endDate (${fields.endDate}) must not be before startDate (${fields.startDate})`, {
      userMessage: t('travel.errors.endBeforeStart'),
      field: 'endDate',
    });
  }
  return [putRecord('trip', id, fields)];
}

/** Creates or edits a packing item or a to-do. */
export async function saveTripItem(
  context: CommandContext,
  id: string,
  fields: InputOf<'tripItem'>,
): Promise<RecordChange[]> {
  await requireRecord(context, 'trip', fields.tripId);
  return [putRecord('tripItem', id, fields)];
}

export function setTripItemDone(id: string, isDone: boolean): RecordChange[] {
  return [patchRecord('tripItem', id, { isDone })];
}

/** Adds the packing items of `sourceTripId` that `tripId` lacks, all unpacked. */
export async function copyPackingList(
  context: CommandContext,
  sourceTripId: string,
  tripId: string,
): Promise<RecordChange[]> {
  await requireRecord(context, 'trip', tripId);
  const existingItems = await listTripItems(context, tripId, 'packing');
  const existingTexts = new Set(existingItems.map(({ text }) => normalizeText(text)));
  const sourceItems = await listTripItems(context, sourceTripId, 'packing');
  return sourceItems
    .filter(({ text }) => !existingTexts.has(normalizeText(text)))
    .map(({ text }) => putRecord('tripItem', context.createId(), { tripId, list: 'packing', text }));
}
