import type { LocalDate } from '../domain/dates/localDate';
import { localDateSchema } from '../domain/records/fieldSchemas';

// A route's parameters can come from a `mirador://` link, so they are strings that may hold anything.

export function readDateParameter(parameter: string | undefined): LocalDate | null {
  return localDateSchema.safeParse(parameter).data ?? null;
}
