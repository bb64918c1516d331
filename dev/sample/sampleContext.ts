import type { CommandContext } from '../../src/domain/context';
import {
  addDays,
  toDate,
  type ClockTime,
  type Instant,
  type LocalDate,
} from '../../src/domain/dates/localDate';
import { deriveRecordId, type RecordChange } from '../../src/domain/records/changes';
import type { CollectionName } from '../../src/domain/records/collections';

export interface SampleContext extends CommandContext {
  /** The date `dayOffset` days from today. */
  getDate(dayOffset: number): LocalDate;
  getInstant(dayOffset: number, time: ClockTime): Instant;
  /** Picks the text for the app's language. */
  translate(english: string, spanish: string): string;
}

export interface LargeContext extends SampleContext {
  /** Seeded. Both bounds are inclusive. */
  getRandomInteger(minimum: number, maximum: number): number;
  pickRandom<Item>(items: readonly Item[]): Item;
  createRandomText(wordCount: number): string;
}

/** One area's part of the sample life and of the large data set. */
export interface AreaSample {
  buildSample(context: SampleContext): RecordChange[];
  /** The records of a heavy user that Today reads. Their number does not depend on the size of the data set. */
  buildActiveRecords(context: LargeContext): RecordChange[];
  /** Exactly `count` finished or past records. */
  buildHistory(context: LargeContext, count: number): RecordChange[];
}

/** A stable ID, so that areas can link to each other's sample records and screenshots can open them. */
export function getSampleId(collection: CollectionName, name: string): string {
  return deriveRecordId(collection, 'sample', name);
}

export function repeatTimes<Item>(count: number, build: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => build(index));
}

export function createSampleContext(context: CommandContext): SampleContext {
  const getDate = (dayOffset: number) => addDays(context.today, dayOffset);
  return {
    ...context,
    getDate,
    getInstant: (dayOffset, time) => toDate(getDate(dayOffset), time).toISOString(),
    translate: (english, spanish) => (context.settings.language === 'es' ? spanish : english),
  };
}
