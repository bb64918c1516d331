import { listVehicles, type Vehicle } from '../../areas/garage/logs';
import type { QueryContext } from '../../context';
import { splitWords } from '../../search/words';
import { filterBySubject } from '../subject';

export const VEHICLE_WORDS = 'car|vehicle|coche|vehiculo|auto|carro';

/** Splits `subject` into the vehicle that it names and its other words. Null when it fits several. */
export async function findNamedVehicle(context: QueryContext, subject: readonly string[]) {
  const vehicles = await listVehicles(context);
  const nameWords = subject.filter((word) => vehicles.some(({ name }) => splitWords(name).includes(word)));
  const matches = nameWords.length > 0 ? filterBySubject(vehicles, nameWords, ({ name }) => name) : [];
  if (nameWords.length > 0 && matches.length !== 1) return null;
  const vehicle: Vehicle | undefined = matches[0];
  return { vehicle, otherWords: subject.filter((word) => !nameWords.includes(word)) };
}
