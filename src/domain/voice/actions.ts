import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from '../records/fieldSchemas';

/** The intents answer these from the catalog, so they are never queued. */
export const QUESTION_TYPES = ['checkCountdown', 'listReconnects', 'listHealthRecords'] as const;

/** `title` is kept so that a failure can name a record that no longer exists. */
const target = z.object({ id: idSchema, title: z.string(), date: localDateSchema.optional() });
const text = z.string();
const odometer = z.number();
/** In major units of the user's currency. */
const cost = z.number();

function defineAction<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ id: idSchema, spokenAt: instantSchema, type: z.literal(type), ...shape });
}

/** Checks only the shape. Ranges belong to the commands, whose refusal is shown with what was said. */
export const voiceActionSchema = z.discriminatedUnion('type', [
  defineAction('capture', { text }),
  defineAction('logFuel', { target, volume: z.number(), cost, odometer }),
  defineAction('logService', { target, text, cost, odometer }),
  defineAction('updateMileage', { target, odometer }),
  defineAction('addPackingItem', { target, text }),
  defineAction('addTripTodo', { target, text }),
  defineAction('createTrip', { text, startDate: localDateSchema, endDate: localDateSchema }),
  defineAction('logRoutine', { target }),
  defineAction('logContact', { target, contactType: z.enum(['call', 'visit']) }),
  defineAction('finishTask', { target }),
  defineAction('markDeliveryArrived', { target }),
  defineAction('createNote', { text }),
  defineAction('appendToNote', { target, text }),
  defineAction('setUnreadMailCount', { count: z.number() }),
]);

export type VoiceAction = z.output<typeof voiceActionSchema>;
export type ActionOf<Type extends VoiceAction['type']> = Extract<VoiceAction, { type: Type }>;
export type ActionType = VoiceAction['type'] | (typeof QUESTION_TYPES)[number];

/** Null when `json` is not an action that this version knows. */
export function parseVoiceAction(json: string): VoiceAction | null {
  try {
    return voiceActionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
