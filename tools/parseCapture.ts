import { readFileSync } from 'node:fs';
import { parseDateText } from '../src/domain/capture/dates/parseDateText';
for (const line of readFileSync(0, 'utf8').split('\n').filter(Boolean)) {
  const { text, locale, referenceTime } = JSON.parse(line);
  const d = parseDateText(text, { now: new Date(referenceTime), locale });
  console.log(JSON.stringify({ title: d?.remainder, date: d?.date ?? null, time: d?.time ?? null }));
}
