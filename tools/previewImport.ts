/**
 * Prints as JSON what importing a file into an empty app would create.
 * Usage: FILE [--now 2027-01-13T10:00:00] [--date-order dayFirst|monthFirst] [--decimal-separator point|comma]
 */
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { createNodeServices } from '../dev/node/nodeServices';
import type { AnnualDate } from '../src/domain/areas/people/annualDate';
import { padNumber } from '../src/domain/dates/localDate';
import { describeImportError, describeSkippedRow, ImportError } from '../src/domain/imports/importErrors';
import { DATE_ORDERS, DECIMAL_SEPARATORS, type ImportPlan } from '../src/domain/imports/importTypes';
import { toMajorUnits } from '../src/domain/numbers/money';
import { previewImport, readPickedFile } from '../src/services/imports/importData';
import { getTranslator } from '../src/services/localization';
import { openRuntime } from '../src/services/runtime';

const { t } = getTranslator('en');

const argumentsSchema = z.object({
  file: z.string('Give the path of one file'),
  now: z.iso.datetime({ local: true, offset: true }).optional(),
  'date-order': z.enum(DATE_ORDERS).optional(),
  'decimal-separator': z.enum(DECIMAL_SEPARATORS).optional(),
});

function readArguments() {
  const option = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { now: option, 'date-order': option, 'decimal-separator': option },
  });
  return argumentsSchema.parse({ ...values, file: positionals.length === 1 ? positionals[0] : undefined });
}

function formatBirthday({ year, month, day }: AnnualDate): string {
  return `${year ?? '-'}-${padNumber(month)}-${padNumber(day)}`;
}

function formatPlan({ newRecords, skippedRows }: ImportPlan) {
  return {
    people: newRecords
      .filter((record) => record.collection === 'person')
      .map(({ fields: { name, birthday } }) => ({ name, birthday: birthday && formatBirthday(birthday) })),
    tasks: newRecords
      .filter((record) => record.collection === 'task')
      .map(({ fields: { title, dueDate, repeat } }) => {
        // A repeating task has a rule in the file, not a date.
        const isRecurring = repeat !== 'none';
        return { title, dueDate: isRecurring ? null : dueDate, isRecurring };
      }),
    salesDays: newRecords
      .filter((record) => record.collection === 'salesDay')
      .map(({ fields: { date, units, proceedsMinor, currency } }) => ({
        date,
        units,
        proceeds: toMajorUnits({ amountMinor: proceedsMinor, currency }),
        currency,
      })),
    fuelLogs: newRecords
      .filter((record) => record.collection === 'fuelLog')
      .map(({ fields: { date, odometer, volume, costMinor, currency } }) => ({
        date,
        odometer,
        volume,
        cost: toMajorUnits({ amountMinor: costMinor, currency }),
      })),
    skippedRows: skippedRows.map((row) => ({ rowNumber: row.rowNumber, reason: describeSkippedRow(t, row) })),
  };
}

function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  if (!(error instanceof ImportError)) return String(error);
  const message = describeImportError(t, error);
  if (error.refusal === 'ambiguousDate') return `${message} Pass --date-order ${DATE_ORDERS.join('|')}.`;
  if (error.refusal !== 'ambiguousNumber') return message;
  return `${message} Pass --decimal-separator ${DECIMAL_SEPARATORS.join('|')}.`;
}

async function printPreview(): Promise<void> {
  const { file, now, 'date-order': dateOrder, 'decimal-separator': decimalSeparator } = readArguments();
  const bytes = await readPickedFile({ sizeBytes: (await stat(file)).size, readBytes: () => readFile(file) });
  const getNow = () => (now ? new Date(now) : new Date());
  const runtime = await openRuntime({ ...createNodeServices().services, getNow });
  const { plan } = await previewImport(runtime, {
    type: 'file',
    bytes,
    notation: { dateOrder, decimalSeparator },
  });
  console.log(JSON.stringify(formatPlan(plan), null, 2));
}

printPreview().catch((error) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
