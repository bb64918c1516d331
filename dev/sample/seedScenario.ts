import type { RecordChange } from '../../src/domain/records/changes';
import { updatePreferences } from '../../src/services/preferences';
import type { Runtime } from '../../src/services/runtime';
import { hasSampleData } from '../environment';
import type { Scenario } from '../options';
import { createLargeContext } from './largeContext';
import { createSampleContext, type AreaSample } from './sampleContext';
import { contentSample } from './content';
import { countdownsSample } from './countdowns';
import { deliveriesSample } from './deliveries';
import { garageSample } from './garage';
import { healthSample } from './health';
import { journalSample } from './journal';
import { librarySample } from './library';
import { moneySample } from './money';
import { notesSample } from './notes';
import { peopleSample } from './people';
import { projectsSample } from './projects';
import { routinesSample } from './routines';
import { tasksSample } from './tasks';
import { timersSample } from './timers';
import { travelSample } from './travel';
import { seedWeatherCache, weatherSample } from './weather';

const LARGE_RECORD_COUNT = 50_000;

/** Each area with its percentage of the large data set's history. */
const AREA_SAMPLES: [AreaSample, number][] = [
  [tasksSample, 26],
  [notesSample, 12],
  [routinesSample, 16],
  [peopleSample, 9],
  [moneySample, 9],
  [healthSample, 8],
  [journalSample, 6],
  [garageSample, 4],
  [travelSample, 4],
  [deliveriesSample, 2],
  [librarySample, 2],
  [contentSample, 1],
  [projectsSample, 0.5],
  [countdownsSample, 0.4],
  [timersSample, 0.1],
  [weatherSample, 0],
];

/** The sample life and a heavy user's active records, padded with history to `recordCount`. */
export function buildLargeDataSet(runtime: Runtime, recordCount: number, seed: number): RecordChange[] {
  const context = createLargeContext(createSampleContext(runtime.createContext()), seed);
  const activeChanges = AREA_SAMPLES.flatMap(([sample]) => [
    ...sample.buildSample(context),
    ...sample.buildActiveRecords(context),
  ]);
  const historyCount = recordCount - activeChanges.length;
  const history = AREA_SAMPLES.flatMap(([sample, percent]) =>
    sample.buildHistory(context, Math.ceil((historyCount * percent) / 100)),
  );
  return [...activeChanges, ...history];
}

export async function seedScenario(runtime: Runtime, scenario: Scenario): Promise<void> {
  await updatePreferences(runtime.deviceValues, { isOnboarded: scenario !== 'fresh' });
  if (scenario === 'large') {
    await runtime.commitChanges(buildLargeDataSet(runtime, LARGE_RECORD_COUNT, 1));
  } else if (hasSampleData({ scenario })) {
    const context = createSampleContext(runtime.createContext());
    await runtime.commitChanges(AREA_SAMPLES.flatMap(([sample]) => sample.buildSample(context)));
  }
  await seedWeatherCache(runtime, scenario);
}
