import { joinDetails } from '../../../utils/text';
import { compareAgendaItems, getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import { isInRange, type DateRange } from '../../dates/localDate';
import type { AreaQueries } from '../areaQueryTypes';
import { checkOffDose } from './commands';
import { addPatientNames } from './patients';

/** Today's scheduled doses that have not been logged, in time order. */
export async function listOpenDoses(context: QueryContext): Promise<AgendaItem[]> {
  const { reader, today } = context;
  const [medications, logs] = await Promise.all([
    reader.listRecords('medication').then((records) => addPatientNames(context, records)),
    reader.listRecords('doseLog', { from: today, to: today }),
  ]);
  const items = medications.flatMap((medication) =>
    medication.doseTimes
      .filter((time) => !logs.some((log) => log.medicationId === medication.id && log.time === time))
      .map((time): AgendaItem => ({
        key: `dose:${medication.id}:${today}:${time}`,
        kind: 'dose',
        area: 'health',
        destination: getRecordDestination(medication),
        title: medication.name,
        subtitle: joinDetails(medication.patientName, medication.dosage),
        date: today,
        time,
        completion: { area: 'health', id: medication.id, date: today, time },
      })),
  );
  return items.sort(compareAgendaItems);
}

async function listAppointmentItems(context: QueryContext, range: DateRange): Promise<AgendaItem[]> {
  const appointments = await addPatientNames(context, await context.reader.listRecords('appointment', range));
  return appointments.map((appointment) => ({
    key: `appointment:${appointment.id}`,
    kind: 'appointment',
    area: 'health',
    destination: getRecordDestination(appointment),
    title: appointment.name,
    subtitle: joinDetails(appointment.patientName, appointment.location),
    date: appointment.date,
    time: appointment.time,
  }));
}

export const healthQueries: AreaQueries = {
  // Only today's doses: daily doses on later dates would bury everything else in the horizons.
  async listAgendaItems(context, range) {
    const [doses, appointments] = await Promise.all([
      isInRange(context.today, range) ? listOpenDoses(context) : [],
      listAppointmentItems(context, range),
    ]);
    return [...doses, ...appointments];
  },
  completeItem: checkOffDose,
  async getSummary({ sources, reader, today, t, formatter }) {
    const [day] = await sources.health.listDays({ from: today, to: today });
    if (day?.stepCount) {
      return t('health.stepCount', { count: day.stepCount, total: formatter.formatNumber(day.stepCount) });
    }
    const medicationCount = await reader.countRecords('medication');
    if (medicationCount > 0) return t('health.medications.count', { count: medicationCount });
    const appointmentCount = await reader.countRecords('appointment', { from: today });
    return appointmentCount > 0 ? t('health.appointments.count', { count: appointmentCount }) : null;
  },
};
