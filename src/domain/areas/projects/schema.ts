import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { bodySchema, localDateSchema, makeOptional, titleSchema } from '../../records/fieldSchemas';

export const PROJECT_STATUSES = ['planned', 'active', 'onHold', 'done'] as const;

export const projectSchema = z.object({
  title: titleSchema,
  status: z.enum(PROJECT_STATUSES).default('active'),
  dueDate: makeOptional(localDateSchema),
  body: bodySchema,
});

export const projectCollections = {
  project: defineCollection({
    area: 'projects',
    schema: projectSchema,
    getIndexValues: (project) => ({ date: project.dueDate, isActive: project.status !== 'done' }),
    getSearchDocument: (project) => createGeneralDocument(project.title, project.body),
    describe: ({ title, status, dueDate }, { t, formatter }) => ({
      title,
      subtitle: joinDetails(t(`projects.statuses.${status}`), dueDate && formatter.formatDay(dueDate)),
    }),
  }),
};
