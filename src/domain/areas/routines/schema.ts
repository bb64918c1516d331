import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { idSchema, localDateSchema, titleSchema } from '../../records/fieldSchemas';

export const ROUTINE_SCHEDULES = ['daily', 'weekdays', 'weekly'] as const;
export type RoutineSchedule = (typeof ROUTINE_SCHEDULES)[number];

export const routineSchema = z.object({
  title: titleSchema,
  schedule: z.enum(ROUTINE_SCHEDULES).default('daily'),
});

/** One day on which the routine was done. Its ID is `deriveRecordId('routineLog', routineId, date)`. */
const routineLogSchema = z.object({ routineId: idSchema, date: localDateSchema });

export const routineCollections = {
  routine: defineCollection({
    area: 'routines',
    schema: routineSchema,
    getIndexValues: () => ({}),
    getSearchDocument: (routine) => createGeneralDocument(routine.title),
    describe: ({ title, schedule }, { t }) => ({ title, subtitle: t(`routines.schedules.${schedule}`) }),
  }),
  routineLog: defineCollection({
    area: 'routines',
    schema: routineLogSchema,
    getIndexValues: (log) => ({ date: log.date, parentId: log.routineId, isActive: false }),
    getSearchDocument: () => null,
  }),
};
