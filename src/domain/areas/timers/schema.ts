import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import { instantSchema, makeOptional, shortTextSchema } from '../../records/fieldSchemas';
import { formatTimerLength, getTimerName } from './countdown';

export const MAX_DURATION_SEC = 24 * 60 * 60;

export const durationSecSchema = z.int().min(1).max(MAX_DURATION_SEC);

const timerSchema = z.object({
  label: shortTextSchema,
  durationSec: durationSecSchema,
  /** Current unless the timer is running; then the remainder is `endsAt` minus now. */
  remainingSec: z.number().min(0).max(MAX_DURATION_SEC),
  state: z.enum(['idle', 'running', 'paused', 'finished']).default('idle'),
  /** Set while the timer is running, and retained once it has finished. */
  endsAt: makeOptional(instantSchema),
});

export type TimerFields = z.output<typeof timerSchema>;

export function isTimerActive({ state }: TimerFields): boolean {
  return state === 'running' || state === 'paused';
}

/** The form's fields. The commands check the total length. */
export const timerFormSchema = z.object({
  label: shortTextSchema,
  hours: makeOptional(z.int().min(0)),
  minutes: makeOptional(z.int().min(0)),
  seconds: makeOptional(z.int().min(0)),
});

export const timerCollections = {
  timer: defineCollection({
    area: 'timers',
    schema: timerSchema,
    getIndexValues: (timer) => ({
      isActive: isTimerActive(timer),
      // An active timer keeps its position when it is paused; the others sort by last use.
      sortKey: isTimerActive(timer) ? timer.createdAt : timer.updatedAt,
    }),
    getSearchDocument: ({ label }) => createGeneralDocument(label),
    describe: (timer, localizer) => ({
      title: getTimerName(localizer, timer),
      subtitle: joinDetails(
        timer.label && formatTimerLength(localizer, timer.durationSec),
        localizer.t(`timers.states.${timer.state}`),
      ),
    }),
  }),
};
