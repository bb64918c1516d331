import type { LocalDate } from '../domain/dates/localDate';
import { localDateSchema } from '../domain/records/fieldSchemas';

// A route's parameters can come from a `mirador://` link, so they are strings that may hold anything.

export function readDateParameter(parameter: string | undefined): LocalDate | null {
  return localDateSchema.safeParse(parameter).data ?? null;
}

export function readChoiceParameter<Choice extends string>(
  parameter: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  return choices.find((choice) => choice === parameter);
}

/** A link writes numbers with a decimal point. */
export function readNumberParameter(parameter: string | undefined): number | undefined {
  return parameter !== undefined && /^\d+(\.\d+)?$/.test(parameter) ? Number(parameter) : undefined;
}
