import type { QueryContext } from '../../context';
import type { AnyRecord } from '../../records/collections';
import { citeRecord, createAnswer, createListAnswer, type Answer } from '../answer';

type ListName =
  | 'doneTasks'
  | 'drafts'
  | 'finishedTitles'
  | 'medications'
  | 'openProjects'
  | 'openRoutines'
  | 'openTasks'
  | 'patientMedications'
  | 'projectTasks'
  | 'queuedTitles'
  | 'startedTitles';

/** The sentence `ask.lists.<listName>`, citing `records`. `count` is their total when they are only the first page. */
export function answerWithRecords(
  context: QueryContext,
  listName: ListName,
  records: readonly AnyRecord[],
  { count = records.length, ...values }: { count?: number; name?: string; period?: string } = {},
): Answer {
  const { t } = context;
  if (records.length === 0) return createAnswer(t(`ask.lists.${listName}.none`, values));
  const figure = t(`ask.lists.${listName}.count`, { count });
  const answer = createListAnswer(
    t(`ask.lists.${listName}.some`, { ...values, figure }),
    records,
    (record) => citeRecord(context, record),
    figure,
  );
  return { ...answer, omittedCount: count - answer.citations.length };
}
