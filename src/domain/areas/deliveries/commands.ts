import type { CommandContext } from '../../context';
import { CommandError } from '../../errors';
import { patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';

export type Delivery = RecordOf<'delivery'>;

export function saveDelivery(
  { t, today }: CommandContext,
  id: string,
  fields: InputOf<'delivery'>,
): RecordChange[] {
  if (fields.arrivedOn && fields.arrivedOn > today) {
    throw new CommandError(`arrivedOn (${fields.arrivedOn}) must not be after today (${today})`, {
      userMessage: t('deliveries.errors.futureArrival'),
      field: 'arrivedOn',
    });
  }
  return [putRecord('delivery', id, fields)];
}

/** A delivery that has already arrived keeps its arrival date. */
export async function markDeliveryArrived(
  { reader, today }: CommandContext,
  id: string,
): Promise<RecordChange[]> {
  const delivery = await reader.getRecord('delivery', id);
  return delivery?.arrivedOn === null ? [patchRecord('delivery', id, { arrivedOn: today })] : [];
}

export function markDeliveryExpected(id: string): RecordChange[] {
  return [patchRecord('delivery', id, { arrivedOn: null })];
}
