import type { QueryContext } from '../../context';

interface PatientRecord {
  personId: string | null;
}

/** `patientName` is null for the owner's own record. */
export type WithPatient<Item> = Item & { patientName: string | null };

/** The records of a deleted person stay family records, under a general name. */
export async function addPatientNames<Item extends PatientRecord>(
  { reader, t }: QueryContext,
  records: readonly Item[],
): Promise<WithPatient<Item>[]> {
  const personIds = [...new Set(records.flatMap(({ personId }) => personId ?? []))];
  const people = await Promise.all(personIds.map((id) => reader.getRecord('person', id)));
  const namesById = new Map(people.flatMap((person) => (person ? [[person.id, person.name]] : [])));
  return records.map((record) => ({
    ...record,
    patientName:
      record.personId === null ? null : (namesById.get(record.personId) ?? t('health.familyMember')),
  }));
}

/** Everybody, family first. `currentId` stays a choice even when that person has been deleted. */
export async function listPatientChoices(
  context: QueryContext,
  currentId: string | null,
): Promise<WithPatient<PatientRecord>[]> {
  const people = await context.reader.listRecords('person');
  const choices = people
    .sort((left, right) => Number(right.isFamily) - Number(left.isFamily))
    .map(({ id, name }) => ({ personId: id, patientName: name }));
  const isCurrentDeleted = currentId !== null && !people.some(({ id }) => id === currentId);
  return isCurrentDeleted
    ? [{ personId: currentId, patientName: context.t('health.familyMember') }, ...choices]
    : choices;
}
