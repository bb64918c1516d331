import { z } from 'zod';

import { joinDetails, normalizeText } from '../../../utils/text';
import type { ClockTime } from '../../dates/localDate';
import { defineCollection, type Localizer, type Sensitivity } from '../../records/defineCollection';
import {
  bodySchema,
  clockTimeSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const MAX_DOSE_COUNT = 12;

/** Null means the owner's own record. It stays set when the person is deleted. */
const patientIdSchema = makeOptional(idSchema);

export const medicationSchema = z.object({
  name: titleSchema,
  dosage: shortTextSchema,
  /** Taken every day at each of these times. Empty means as needed. */
  doseTimes: z.array(clockTimeSchema).max(MAX_DOSE_COUNT).default([]),
  personId: patientIdSchema,
  notes: bodySchema,
});

/** One dose taken. Its ID is `deriveRecordId('doseLog', medicationId, date, time)`. */
export const doseLogSchema = z.object({
  medicationId: idSchema,
  date: localDateSchema,
  time: clockTimeSchema,
});

export const appointmentSchema = z.object({
  name: titleSchema,
  date: localDateSchema,
  time: makeOptional(clockTimeSchema),
  location: shortTextSchema,
  personId: patientIdSchema,
  notes: bodySchema,
});

function getSensitivity({ personId }: { personId: string | null }): Sensitivity {
  return personId === null ? 'ownerHealth' : 'familyHealth';
}

/** "Every day at 08:00 and 20:00", or "As needed". */
export function describeSchedule(doseTimes: readonly ClockTime[], { t, formatter }: Localizer): string {
  if (doseTimes.length === 0) return t('health.medications.asNeeded');
  return t('health.medications.schedule', {
    times: formatter.formatList(doseTimes.map(formatter.formatTime)),
  });
}

export const healthCollections = {
  medication: defineCollection({
    area: 'health',
    schema: medicationSchema,
    getIndexValues: (medication) => ({ sortKey: normalizeText(medication.name) }),
    getSearchDocument: (medication) => ({
      title: medication.name,
      body: medication.notes,
      sensitivity: getSensitivity(medication),
    }),
    describe: (medication, localizer) => ({
      title: medication.name,
      subtitle: joinDetails(medication.dosage, describeSchedule(medication.doseTimes, localizer)),
    }),
  }),
  doseLog: defineCollection({
    area: 'health',
    schema: doseLogSchema,
    getIndexValues: (log) => ({
      date: log.date,
      sortKey: log.time,
      parentId: log.medicationId,
      isActive: false,
    }),
    getSearchDocument: () => null,
  }),
  appointment: defineCollection({
    area: 'health',
    schema: appointmentSchema,
    getIndexValues: (appointment) => ({ date: appointment.date, sortKey: appointment.time ?? '' }),
    getSearchDocument: (appointment) => ({
      title: appointment.name,
      body: `${appointment.location}\n${appointment.notes}`,
      sensitivity: getSensitivity(appointment),
    }),
    describe: ({ name, date, time, location }, { formatter }) => ({
      title: name,
      subtitle: joinDetails(formatter.formatDay(date), time && formatter.formatTime(time), location),
    }),
  }),
};
