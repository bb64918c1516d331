import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { toLocalDate } from '../../dates/localDate';
import { REPEAT_RULES } from '../../dates/recurrence';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  bodySchema,
  clockTimeSchema,
  describeFieldError,
  idSchema,
  instantSchema,
  localDateSchema,
  makeOptional,
  titleSchema,
} from '../../records/fieldSchemas';

export const taskSchema = z
  .object({
    title: titleSchema,
    notes: bodySchema,
    dueDate: makeOptional(localDateSchema),
    dueTime: makeOptional(clockTimeSchema),
    repeat: z.enum(REPEAT_RULES).default('none'),
    /** The date that repetitions count from once `dueDate` has advanced. Null means `dueDate`. */
    repeatAnchorDate: makeOptional(localDateSchema),
    doneAt: makeOptional(instantSchema),
    projectId: makeOptional(idSchema),
    tripId: makeOptional(idSchema),
    personId: makeOptional(idSchema),
  })
  .refine(
    (task) => task.dueDate !== null || (task.repeat === 'none' && task.dueTime === null),
    describeFieldError('dueDate', 'tasks.errors.dateRequired'),
  );

export const taskCollections = {
  task: defineCollection({
    area: 'tasks',
    schema: taskSchema,
    getIndexValues: (task) => ({
      date: task.doneAt ? toLocalDate(new Date(task.doneAt)) : task.dueDate,
      sortKey: task.doneAt ?? `${task.dueTime ?? '24:00'} ${task.createdAt}`,
      parentId: task.projectId,
      isActive: task.doneAt === null,
    }),
    getSearchDocument: (task) => createGeneralDocument(task.title, task.notes),
    describe: (task, { t, formatter }) => ({
      title: task.title,
      subtitle: task.doneAt
        ? t('tasks.done')
        : joinDetails(
            task.dueDate && formatter.formatDay(task.dueDate),
            task.dueTime && formatter.formatTime(task.dueTime),
          ),
    }),
  }),
};
