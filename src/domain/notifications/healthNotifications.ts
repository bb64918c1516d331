import { joinDetails } from '../../utils/text';
import { getRecordDestination } from '../agenda/agendaItem';
import { listDates, toDate } from '../dates/localDate';
import { ALL_DAY_NOTIFICATION_TIME, type LocalNotification, type PlanContext } from './notification';
import { getComingDays, type PlanData } from './planData';

const DOSE_DAY_COUNT = 14;
const APPOINTMENT_LEAD_MS = 60 * 60_000;

type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

/** A lock screen is public, so a family member's record gets one fixed text, whatever it is about. */
function protectFamily({ t }: PlanContext, record: { personId: string | null }, ownerText: NotificationText) {
  if (record.personId === null) return ownerText;
  return { title: t('notifications.content.familyTitle'), body: t('notifications.content.familyBody') };
}

/** From the records, because the agenda lists only today's doses. */
export function listDoseNotifications(
  context: PlanContext,
  { medications, doseLogs }: PlanData,
): LocalNotification[] {
  const loggedIds = new Set(doseLogs.map((log) => `dose:${log.medicationId}:${log.date}:${log.time}`));
  const dates = listDates(getComingDays(context.today, DOSE_DAY_COUNT));
  return medications
    .flatMap((medication) => {
      const text = protectFamily(context, medication, {
        title: medication.name,
        body: joinDetails(context.t('notifications.content.doseBody'), medication.dosage),
      });
      return dates.flatMap((date) =>
        [...new Set(medication.doseTimes)].map((time): LocalNotification => ({
          id: `dose:${medication.id}:${date}:${time}`,
          kind: 'dose',
          ...text,
          fireAt: toDate(date, time).toISOString(),
          target: getRecordDestination(medication),
        })),
      );
    })
    .filter(({ id }) => !loggedIds.has(id));
}

/** From the records, because an agenda item does not say whose appointment it is. */
export function listAppointmentNotifications(
  context: PlanContext,
  { appointments }: PlanData,
): LocalNotification[] {
  const { t, formatter } = context;
  return appointments.map((appointment) => {
    const { id, name, date, time, location } = appointment;
    const timing = time
      ? t('notifications.content.appointmentAt', { time: formatter.formatTime(time) })
      : t('notifications.content.appointmentToday');
    const fireDate = time
      ? new Date(toDate(date, time).getTime() - APPOINTMENT_LEAD_MS)
      : toDate(date, ALL_DAY_NOTIFICATION_TIME);
    return {
      id: `appointment:${id}`,
      kind: 'appointment',
      ...protectFamily(context, appointment, { title: name, body: joinDetails(timing, location) }),
      fireAt: fireDate.toISOString(),
      target: getRecordDestination(appointment),
    };
  });
}
