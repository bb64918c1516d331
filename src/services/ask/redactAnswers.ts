import type { Unsubscribe } from '../../utils/emitter';
import { startDebouncedUpdate } from '../debouncedUpdate';
import type { Runtime } from '../runtime';
import { conversationValue, type Exchange } from './conversation';

function listCitedRecordIds({ outcome }: Exchange): string[] {
  if (typeof outcome === 'string') return [];
  return outcome.citations.flatMap(({ destination }) =>
    destination.type === 'record' ? destination.id : [],
  );
}

/** Erases each stored answer that cites a deleted record. Its question stays, to be asked again. */
export async function redactAnswers({ deviceValues, repository }: Runtime): Promise<void> {
  const citedIds = [...new Set(deviceValues.get(conversationValue).flatMap(listCitedRecordIds))];
  if (citedIds.length === 0) return;
  const existingIds = new Set((await repository.reader.getRecords(citedIds)).map(({ id }) => id));
  const deletedIds = new Set(citedIds.filter((id) => !existingIds.has(id)));
  if (deletedIds.size === 0) return;
  // Read again, because the chat may have changed during the query.
  const exchanges = deviceValues
    .get(conversationValue)
    .map((exchange): Exchange =>
      listCitedRecordIds(exchange).some((id) => deletedIds.has(id))
        ? { ...exchange, outcome: 'redacted' }
        : exchange,
    );
  await deviceValues.set(conversationValue, exchanges);
}

/** A new answer is checked too, since its record can be deleted while the model writes it. */
export function startAnswerRedaction(runtime: Runtime): Unsubscribe {
  const update = startDebouncedUpdate(runtime.services.lifecycle, () => redactAnswers(runtime));
  const stopFunctions = [
    update.stop,
    runtime.dataChanges.subscribe(update.request),
    runtime.deviceValues.subscribe((key) => key === conversationValue.key && update.request()),
  ];
  update.request();
  return () => stopFunctions.forEach((stop) => stop());
}
