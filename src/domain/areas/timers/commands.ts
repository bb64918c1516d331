import type { CommandContext, QueryContext } from '../../context';
import { CommandError } from '../../errors';
import { patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { RecordOf } from '../../records/collections';
import { getRemainingSec } from './countdown';
import { durationSecSchema, MAX_DURATION_SEC } from './schema';

export type Timer = RecordOf<'timer'>;

export interface TimerSetup {
  label: string;
  durationSec: number;
}

const FINISHED_FIELDS = { state: 'finished', remainingSec: 0 } as const;

function buildIdleFields(durationSec: number) {
  return { state: 'idle', remainingSec: durationSec, endsAt: null } as const;
}

function buildRunningFields(remainingSec: number, now: Date) {
  const endsAt = new Date(now.getTime() + Math.round(remainingSec * 1000)).toISOString();
  return { state: 'running', remainingSec, endsAt } as const;
}

function validateDuration({ t }: QueryContext, durationSec: number): void {
  if (durationSecSchema.safeParse(durationSec).success) return;
  throw new CommandError(`durationSec (${durationSec}) must be an integer from 1 to ${MAX_DURATION_SEC}`, {
    userMessage: t('timers.errors.length'),
  });
}

/** Creates a running timer. A stopped timer with the same label and duration is reused, not duplicated. */
export async function startNewTimer(context: CommandContext, setup: TimerSetup): Promise<RecordChange[]> {
  const { durationSec } = setup;
  validateDuration(context, durationSec);
  const where = { label: setup.label.trim(), durationSec };
  const [stoppedTimer] = await context.reader.listRecords('timer', { isActive: false, where, limit: 1 });
  const fields = { ...where, ...buildRunningFields(durationSec, context.now) };
  return [putRecord('timer', stoppedTimer?.id ?? context.createId(), fields)];
}

/** Creates an idle timer, or edits one. A new duration resets the timer; a new label leaves it running. */
export async function saveTimer(
  context: QueryContext,
  id: string,
  setup: TimerSetup,
): Promise<RecordChange[]> {
  validateDuration(context, setup.durationSec);
  const previous = await context.reader.getRecord('timer', id);
  if (previous?.durationSec === setup.durationSec) return [patchRecord('timer', id, { label: setup.label })];
  return [putRecord('timer', id, { ...setup, ...buildIdleFields(setup.durationSec) })];
}

/** Resumes a paused timer, and starts an idle or finished one from its full duration. */
export async function startTimer({ reader, now }: QueryContext, id: string): Promise<RecordChange[]> {
  const timer = await reader.getRecord('timer', id);
  if (!timer || (timer.state === 'running' && getRemainingSec(timer, now) > 0)) return [];
  const remainingSec = timer.state === 'paused' ? timer.remainingSec : timer.durationSec;
  return [patchRecord('timer', id, buildRunningFields(remainingSec, now))];
}

/** A timer that has already reached zero finishes instead. */
export async function pauseTimer({ reader, now }: QueryContext, id: string): Promise<RecordChange[]> {
  const timer = await reader.getRecord('timer', id);
  if (timer?.state !== 'running') return [];
  const remainingSec = getRemainingSec(timer, now);
  if (remainingSec === 0) return [patchRecord('timer', id, FINISHED_FIELDS)];
  return [patchRecord('timer', id, { state: 'paused', remainingSec, endsAt: null })];
}

export async function resetTimer({ reader }: QueryContext, id: string): Promise<RecordChange[]> {
  const timer = await reader.getRecord('timer', id);
  if (!timer || timer.state === 'idle') return [];
  return [patchRecord('timer', id, buildIdleFields(timer.durationSec))];
}

export async function finishElapsedTimers({ reader, now }: QueryContext): Promise<RecordChange[]> {
  const timers = await reader.listRecords('timer', { isActive: true });
  return timers
    .filter((timer) => getRemainingSec(timer, now) === 0)
    .map((timer) => patchRecord('timer', timer.id, FINISHED_FIELDS));
}
