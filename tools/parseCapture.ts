/**
 * Runs Capture's parser and rule classifier on JSON Lines, with no model and no saved records.
 * Input: {"text", "locale", "referenceTime"}. Output: {"kind", "title", "date", "time"}.
 */
import { createInterface } from 'node:readline';
import { z } from 'zod';

import { REGIONS } from '../dev/options';
import { analyzeCapture } from '../src/domain/capture/analyzeCapture';
import { readTask } from '../src/domain/capture/entries/textEntries';
import { NO_KNOWN_RECORDS } from '../src/domain/capture/knownRecords';
import { toLocalDate } from '../src/domain/dates/localDate';
import { preferencesSchema, resolveSettings } from '../src/domain/settings';

const requestSchema = z.object({
  text: z.string(),
  locale: z.string(),
  referenceTime: z.iso.datetime({ local: true }),
});

const settings = resolveSettings(preferencesSchema.parse({}), { ...REGIONS.US, language: 'en' });

function parseRequest({ text, locale, referenceTime }: z.output<typeof requestSchema>) {
  const now = new Date(referenceTime);
  const environment = { now, today: toLocalDate(now), settings, locale, known: NO_KNOWN_RECORDS };
  const { input, ruleClassification, areaEntry } = analyzeCapture(text, environment);
  return {
    kind: areaEntry?.target === 'person' ? 'person' : ruleClassification.kind,
    title: readTask(input).title,
    date: input.schedule?.date ?? null,
    time: input.schedule?.time ?? null,
  };
}

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim() === '') return;
  try {
    console.log(JSON.stringify(parseRequest(requestSchema.parse(JSON.parse(line)))));
  } catch (error) {
    console.error(`Invalid request ${line}: ${error instanceof z.ZodError ? z.prettifyError(error) : error}`);
    process.exit(1);
  }
});
