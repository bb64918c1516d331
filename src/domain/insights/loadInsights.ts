import { compareStrings } from '../../utils/collections';
import { applyTimeout } from '../../utils/timeout';
import type { AreaKey } from '../areas/areaKeys';
import type { QueryContext } from '../context';
import { deriveRecordId, putRecord, type RecordChange } from '../records/changes';
import { listBusyWeekBirthdays, listRainyEvents, listShortSleepDays } from './calendarRules';
import type { Insight } from './insight';
import { listTripConflicts, listUnpackedTrips, TRIP_CONFLICT_AREAS } from './tripRules';

const RULE_TIMEOUT_MS = 8000;

export interface InsightRule {
  name: string;
  /** The rule runs only while all of these areas are on. */
  areas: AreaKey[];
  listInsights(context: QueryContext): Promise<Insight[]>;
}

function defineConflictRule(kind: keyof typeof TRIP_CONFLICT_AREAS): InsightRule {
  return {
    name: `${kind}DuringTrip`,
    areas: ['travel', TRIP_CONFLICT_AREAS[kind]],
    listInsights: (context) => listTripConflicts(context, kind),
  };
}

/** Insights of the same day keep this order. */
const RULES: InsightRule[] = [
  defineConflictRule('bill'),
  { name: 'busyWeekBirthday', areas: ['people', 'calendar'], listInsights: listBusyWeekBirthdays },
  { name: 'shortSleep', areas: ['health', 'calendar'], listInsights: listShortSleepDays },
  defineConflictRule('appointment'),
  defineConflictRule('registration'),
  { name: 'unpackedTrip', areas: ['travel'], listInsights: listUnpackedTrips },
  { name: 'rainyEvent', areas: ['weather', 'calendar'], listInsights: listRainyEvents },
  defineConflictRule('delivery'),
  defineConflictRule('birthday'),
];

export function listEnabledRules(enabledAreas: readonly AreaKey[]): InsightRule[] {
  return RULES.filter(({ areas }) => areas.every((area) => enabledAreas.includes(area)));
}

export function runRule(context: QueryContext, rule: InsightRule): Promise<Insight[]> {
  return applyTimeout(rule.listInsights(context), RULE_TIMEOUT_MS);
}

export function dismissInsight({ key, date }: Pick<Insight, 'key' | 'date'>): RecordChange[] {
  return [putRecord('insightDismissal', deriveRecordId('insightDismissal', key), { insightKey: key, date })];
}

/** No insight is dated before today, so earlier dismissals are not read. */
export async function listDismissedKeys({ reader, today }: QueryContext): Promise<string[]> {
  const dismissals = await reader.listRecords('insightDismissal', { from: today });
  return dismissals.map(({ insightKey }) => insightKey);
}

/** The insights that have not been dismissed, nearest first. */
export function selectInsights(insights: readonly Insight[], dismissedKeys: readonly string[]): Insight[] {
  const dismissedKeySet = new Set(dismissedKeys);
  return insights
    .filter(({ key }) => !dismissedKeySet.has(key))
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Every current insight at once. A rule that throws or times out contributes none. */
export async function loadInsights(context: QueryContext): Promise<Insight[]> {
  const rules = listEnabledRules(context.settings.enabledAreas);
  const results = await Promise.allSettled(rules.map((rule) => runRule(context, rule)));
  const insights = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return selectInsights(insights, await listDismissedKeys(context));
}
