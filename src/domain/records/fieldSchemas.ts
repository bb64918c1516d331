import type { ParseKeys } from 'i18next';
import { z } from 'zod';

export const MAX_TITLE_LENGTH = 2000;
const MAX_BODY_LENGTH = 100_000;
const MAX_AMOUNT_MINOR = 1e13;

export const idSchema = z.string().min(1);
export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const shortTextSchema = z.string().trim().max(MAX_TITLE_LENGTH).default('');
export const bodySchema = z.string().max(MAX_BODY_LENGTH).default('');
export const localDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

/** An absent value is stored as null, so that a patch can clear it. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** Options for `refine` whose message is translated and shown under `field`. */
export function describeFieldError(field: string, messageKey: ParseKeys) {
  return { path: [field], params: { messageKey } };
}
