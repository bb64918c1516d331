import { z } from 'zod';

import { answerSchema } from '../../domain/ask/answer';
import { localDateSchema } from '../../domain/records/fieldSchemas';
import { defineDeviceValue } from '../deviceValues';

const MAX_EXCHANGE_COUNT = 50;

const exchangeSchema = z.object({
  id: z.string(),
  question: z.string(),
  /** The day that words such as "today" in the answer refer to. */
  date: localDateSchema,
  /** The answer, or why there is none. A question is stored as `cancelled` until it settles. */
  outcome: z.union([answerSchema, z.enum(['cancelled', 'timeout', 'failed', 'redacted'])]),
});
export type Exchange = z.output<typeof exchangeSchema>;

/** Oldest first. */
export const conversationValue = defineDeviceValue('ask.conversation', z.array(exchangeSchema), []);

/** Puts `exchange` last, in place of any earlier one with its ID, and drops the oldest past the limit. */
export function appendExchange(exchanges: readonly Exchange[], exchange: Exchange): Exchange[] {
  return [...exchanges.filter(({ id }) => id !== exchange.id), exchange].slice(-MAX_EXCHANGE_COUNT);
}
