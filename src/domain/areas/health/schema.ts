import { z } from 'zod';

import { normalizeText } from '../../../utils/text';
import { defineCollection, type Sensitivity } from '../../records/defineCollection';
import {
  bodySchema,
  clockTimeSchema,
  idSchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

/** Null means the owner's own record. It stays set when the person is deleted. */
const patientIdSchema = makeOptional(idSchema);

export const medicationSchema = z.object({
  name: titleSchema,
  dosage: shortTextSchema,
  /** Taken every day at each of these times. Empty means as needed. */
  doseTimes: z.array(clockTimeSchema).max(12).default([]),
  personId: patientIdSchema,
  notes: bodySchema,
});

/** One dose taken. Its ID is `deriveRecordId('doseLog', medicationId, date, time)`. */
const doseLogSchema = z.object({ medicationId: idSchema, date: localDateSchema, time: clockTimeSchema });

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
  }),
};
