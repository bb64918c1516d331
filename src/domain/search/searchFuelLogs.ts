import { compareStrings } from '../../utils/collections';
import { listVehicles } from '../areas/garage/logs';
import type { QueryContext } from '../context';
import { createGeneralDocument } from '../records/defineCollection';
import type { SearchHit } from './searchHit';
import { splitWords } from './words';

const MIN_TERM_LENGTH = 3;
const FUEL_NAMES = splitWords(
  'fuel gas gasoline petrol diesel gasolina gasoil gasoleo combustible repostajes',
);

/** True when `term` starts a word for fuel in either language. */
export function isFuelTerm(term: string): boolean {
  return term.length >= MIN_TERM_LENGTH && FUEL_NAMES.some((name) => name.startsWith(term));
}

/**
 * A fuel log has no text to index. These are the newest `limit` logs when `terms` name fuel, and
 * any other term starts a word of a vehicle's name.
 */
export async function searchFuelLogs(
  context: QueryContext,
  terms: readonly string[],
  limit: number,
): Promise<SearchHit[]> {
  if (!terms.some(isFuelTerm)) return [];
  const nameTerms = terms.filter((term) => !isFuelTerm(term));
  const vehicles = (await listVehicles(context)).filter(({ name }) =>
    nameTerms.every((term) => splitWords(name).some((word) => word.startsWith(term))),
  );
  const document = createGeneralDocument(context.t('garage.fuel'));
  const hitLists = await Promise.all(
    vehicles.map(async ({ id, name }) => {
      const logs = await context.reader.listRecords('fuelLog', { parentId: id, order: 'desc', limit });
      return logs.map((record) => ({ record, area: 'garage' as const, document, parentTitle: name }));
    }),
  );
  return hitLists
    .flat()
    .sort((left, right) => compareStrings(right.record.date, left.record.date))
    .slice(0, limit);
}
