import { groupBy, sumBy } from '../../../utils/collections';
import type { QueryContext } from '../../context';
import { addDays } from '../../dates/localDate';
import type { Page } from '../../records/recordReader';
import type { Appointment, Medication } from './commands';
import { addPatientNames, type WithPatient } from './patients';
import type { ActivityRing, HealthDay } from './types';

export const SHORT_SLEEP_MINUTES = 6 * 60;

export type HealthMetric = Exclude<keyof HealthDay, 'date'>;

export interface HealthWeek {
  rings: ActivityRing[];
  /** The seven days that end today. */
  days: HealthDay[];
}

/** Null when the week holds no data at all, which is also how iOS answers a denied read. */
export async function loadHealthWeek({ sources, today }: QueryContext): Promise<HealthWeek | null> {
  const [rings, days] = await Promise.all([
    sources.health.listRings(today),
    sources.health.listDays({ from: addDays(today, -6), to: today }),
  ]);
  const hasData = days.some((day) => (day.stepCount ?? day.sleepMinutes ?? day.restingHeartRate) !== null);
  return hasData || rings.length > 0 ? { rings, days } : null;
}

/** Days without data are left out, and do not count as zero. */
export function calculateAverage(days: readonly HealthDay[], metric: HealthMetric): number | null {
  const values = days.flatMap((day) => day[metric] ?? []);
  return values.length > 0 ? sumBy(values, (value) => value) / values.length : null;
}

type MedicationToday = Medication & { takenCount: number };
export type CareRecord = WithPatient<MedicationToday | Appointment>;

/** Medications and upcoming appointments: the owner's, and then each family member's by name. */
export async function loadCareRecords(context: QueryContext) {
  const { reader, today, formatter } = context;
  const [medications, appointments, logs] = await Promise.all([
    reader.listRecords('medication'),
    reader.listRecords('appointment', { from: today }),
    reader.listRecords('doseLog', { from: today, to: today }),
  ]);
  const countTaken = ({ id, doseTimes }: Medication) =>
    logs.filter(({ medicationId, time }) => medicationId === id && doseTimes.includes(time)).length;
  const records: CareRecord[] = await addPatientNames(context, [
    ...medications.map((medication) => ({ ...medication, takenCount: countTaken(medication) })),
    ...appointments,
  ]);
  const recordsByPerson = groupBy(records, ({ personId }) => personId);
  const familyMembers = [...recordsByPerson]
    .flatMap(([personId, group]) =>
      personId ? [{ personId, name: group[0]?.patientName ?? '', records: group }] : [],
    )
    .sort((left, right) => left.name.localeCompare(right.name, formatter.locale));
  return { ownRecords: recordsByPerson.get(null) ?? [], familyMembers };
}

export async function listPastAppointments(
  context: QueryContext,
  page: Page,
): Promise<WithPatient<Appointment>[]> {
  const filter = { to: addDays(context.today, -1), order: 'desc', ...page } as const;
  return addPatientNames(context, await context.reader.listRecords('appointment', filter));
}

/** Newest first. */
export function listDoseLogs({ reader }: QueryContext, medicationId: string, page: Page) {
  return reader.listRecords('doseLog', { parentId: medicationId, order: 'desc', ...page });
}
