import { toMinorUnits } from '../domain/numbers/money';
import { currencySchema } from '../domain/records/fieldSchemas';
import { readNumberParameter } from './linkParameters';

export function readCurrencyParameter(parameter: string | undefined): string | undefined {
  return currencySchema.safeParse(parameter).data;
}

/** A link writes an amount in major units. Returns minor units. */
export function readAmountParameter(parameter: string | undefined, currency: string): number | undefined {
  const amount = readNumberParameter(parameter);
  return amount === undefined ? undefined : toMinorUnits(amount, currency);
}
