import type { CommandContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';

export type Delivery = RecordOf<'delivery'>;

export function saveDelivery(
  { t, today }: CommandContext,
  id: string,
  fields: InputOf<'delivery'>,
): RecordChange[] {
  assertNotFuture(fields.arrivedOn, today, {
    field: 'arrivedOn',
    userMessage: t('deliveries.errors.futureArrival'),
  });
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
