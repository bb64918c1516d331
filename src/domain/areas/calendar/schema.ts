import { z } from 'zod';

import {
  bodySchema,
  clockTimeSchema,
  describeFieldError,
  idSchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

// Events and reminders are stored by the device, so these schemas guard the forms and define no collection.

export const eventSchema = z
  .object({
    calendarId: idSchema,
    title: titleSchema,
    isAllDay: z.boolean(),
    startDate: localDateSchema,
    startTime: clockTimeSchema,
    endDate: localDateSchema,
    endTime: clockTimeSchema,
    location: shortTextSchema,
    notes: bodySchema,
  })
  .refine(
    ({ isAllDay, startDate, startTime, endDate, endTime }) =>
      endDate === startDate ? isAllDay || endTime >= startTime : endDate > startDate,
    describeFieldError('endDate', 'calendar.errors.endBeforeStart'),
  )
  .transform(({ isAllDay, startTime, endTime, ...event }) => ({
    ...event,
    startTime: isAllDay ? null : startTime,
    endTime: isAllDay ? null : endTime,
  }));

export type EventFields = z.output<typeof eventSchema>;

export const reminderSchema = z
  .object({
    calendarId: idSchema,
    title: titleSchema,
    dueDate: makeOptional(localDateSchema),
    dueTime: makeOptional(clockTimeSchema),
    notes: bodySchema,
  })
  .refine(
    (reminder) => reminder.dueDate !== null || reminder.dueTime === null,
    describeFieldError('dueDate', 'calendar.errors.dateRequired'),
  );

export type ReminderFields = z.output<typeof reminderSchema>;
