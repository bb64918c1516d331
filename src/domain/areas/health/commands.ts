import type { Completion } from '../../agenda/agendaItem';
import type { CommandContext } from '../../context';
import type { ClockTime, LocalDate } from '../../dates/localDate';
import { CommandError } from '../../errors';
import { deleteRecord, deriveRecordId, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';

export type Medication = RecordOf<'medication'>;
export type Appointment = RecordOf<'appointment'>;

export interface Dose {
  medicationId: string;
  date: LocalDate;
  time: ClockTime;
}

export function getDoseLogId({ medicationId, date, time }: Dose): string {
  return deriveRecordId('doseLog', medicationId, date, time);
}

/** Dose times are stored in order, each once. */
export function saveMedication(id: string, fields: InputOf<'medication'>): RecordChange[] {
  return [putRecord('medication', id, { ...fields, doseTimes: [...new Set(fields.doseTimes)].sort() })];
}

export function saveAppointment(id: string, fields: InputOf<'appointment'>): RecordChange[] {
  return [putRecord('appointment', id, fields)];
}

/** No changes when the dose is already logged or the medication is gone. */
export async function logDose({ reader, today, t }: CommandContext, dose: Dose): Promise<RecordChange[]> {
  if (dose.date > today) {
    throw new CommandError(`date (${dose.date}) must not be after today (${today})`, {
      userMessage: t('health.doses.futureDate'),
      field: 'date',
    });
  }
  const id = getDoseLogId(dose);
  const [medication, log] = await Promise.all([
    reader.getRecord('medication', dose.medicationId),
    reader.getRecord('doseLog', id),
  ]);
  return medication && !log ? [putRecord('doseLog', id, dose)] : [];
}

export function removeDoseLog(dose: Dose): RecordChange[] {
  return [deleteRecord({ collection: 'doseLog', id: getDoseLogId(dose) })];
}

export async function checkOffDose(
  context: CommandContext,
  { id, date, time }: Completion,
): Promise<RecordChange[]> {
  return date && time ? logDose(context, { medicationId: id, date, time }) : [];
}
