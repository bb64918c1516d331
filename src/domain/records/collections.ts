import type { z } from 'zod';

import { contentCollections } from '../areas/content/schema';
import { countdownCollections } from '../areas/countdowns/schema';
import { deliveryCollections } from '../areas/deliveries/schema';
import { garageCollections } from '../areas/garage/schema';
import { healthCollections } from '../areas/health/schema';
import { journalCollections } from '../areas/journal/schema';
import { libraryCollections } from '../areas/library/schema';
import { moneyCollections } from '../areas/money/schema';
import { noteCollections } from '../areas/notes/schema';
import { peopleCollections } from '../areas/people/schema';
import { projectCollections } from '../areas/projects/schema';
import { routineCollections } from '../areas/routines/schema';
import { taskCollections } from '../areas/tasks/schema';
import { timerCollections } from '../areas/timers/schema';
import { travelCollections } from '../areas/travel/schema';
import { weatherCollections } from '../areas/weather/schema';
import { captureCollections } from '../capture/schema';
import { insightCollections } from '../insights/schema';
import { voiceCollections } from '../voice/schema';
import type { CollectionDefinition, Localizer, RecordDescription, RecordMetadata } from './defineCollection';

export const collections = {
  ...captureCollections,
  ...contentCollections,
  ...countdownCollections,
  ...deliveryCollections,
  ...garageCollections,
  ...healthCollections,
  ...insightCollections,
  ...journalCollections,
  ...libraryCollections,
  ...moneyCollections,
  ...noteCollections,
  ...peopleCollections,
  ...projectCollections,
  ...routineCollections,
  ...taskCollections,
  ...timerCollections,
  ...travelCollections,
  ...voiceCollections,
  ...weatherCollections,
};

export type CollectionName = keyof typeof collections;

/** A record's own fields, with defaults applied. */
export type FieldsOf<Name extends CollectionName> = z.output<(typeof collections)[Name]['schema']>;
/** A record's own fields as they may be written: those with a default are optional. */
export type InputOf<Name extends CollectionName> = z.input<(typeof collections)[Name]['schema']>;

type RecordMap = { [Name in CollectionName]: FieldsOf<Name> & RecordMetadata & { collection: Name } };
export type RecordOf<Name extends CollectionName> = RecordMap[Name];
export type AnyRecord = RecordMap[CollectionName];

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(collections, name);
}

/** The definition with its field types erased, for code that handles every collection alike. */
export function getCollectionDefinition(name: CollectionName): CollectionDefinition<z.ZodType<object>> {
  return collections[name];
}

export function toReference({ collection, id }: RecordReference): RecordReference {
  return { collection, id };
}

/** Null for a record that users never see by itself. */
export function describeRecord(record: AnyRecord, localizer: Localizer): RecordDescription | null {
  const definition = getCollectionDefinition(record.collection);
  if (definition.describe) return definition.describe(record, localizer);
  const document = definition.getSearchDocument(record);
  return document && { title: document.title, subtitle: '' };
}
