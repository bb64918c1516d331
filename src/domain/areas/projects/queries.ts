import { sumBy } from '../../../utils/collections';
import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import type { RecordOf } from '../../records/collections';
import { findFirstRanked, listRankedThenHistory, type RankedList } from '../../records/rankedLists';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { Task } from '../tasks/commands';

export type Project = RecordOf<'project'>;

export interface ProjectProgress {
  project: Project;
  taskCount: number;
  doneCount: number;
}

const STATUS_RANKS = { active: 0, planned: 1, onHold: 2, done: 3 };
const PROJECT_LIST: RankedList<'project'> = {
  collection: 'project',
  getRank: ({ status }) => STATUS_RANKS[status],
};

export async function loadProjectProgress(
  { reader }: QueryContext,
  project: Project,
): Promise<ProjectProgress> {
  const [taskCount, doneCount] = await Promise.all([
    reader.countRecords('task', { parentId: project.id }),
    reader.countRecords('task', { parentId: project.id, isActive: false }),
  ]);
  return { project, taskCount, doneCount };
}

export async function listProjects(context: QueryContext, page: Page): Promise<ProjectProgress[]> {
  const projects = await listRankedThenHistory(context.reader, PROJECT_LIST, page);
  return Promise.all(projects.map((project) => loadProjectProgress(context, project)));
}

/** Open tasks by due date, followed by the done ones. */
export function listProjectTasks({ reader }: QueryContext, projectId: string, page: Page): Promise<Task[]> {
  return listRankedThenHistory(reader, { collection: 'task', parentId: projectId }, page);
}

export async function loadProjectsCard(context: QueryContext): Promise<ProjectProgress | null> {
  const project = await findFirstRanked(context.reader, PROJECT_LIST);
  return project ? loadProjectProgress(context, project) : null;
}

/** The number of projects that are not done, and of their open tasks. */
export async function loadProjectTotals({ reader }: QueryContext) {
  const projects = await reader.listRecords('project', { isActive: true });
  const taskCounts = await Promise.all(
    projects.map(({ id }) => reader.countRecords('task', { parentId: id, isActive: true })),
  );
  return { openCount: projects.length, openTaskCount: sumBy(taskCounts, (count) => count) };
}

export function getDoneFraction({ taskCount, doneCount }: ProjectProgress): number {
  return taskCount === 0 ? 0 : doneCount / taskCount;
}

/** "3 of 8 tasks done" or "No tasks yet". */
export function describeProgress(
  { t }: Pick<QueryContext, 't'>,
  { taskCount, doneCount }: ProjectProgress,
): string {
  return taskCount === 0 ? t('projects.noTasks') : t('projects.progress', { count: taskCount, doneCount });
}

/** Null for a project that is done or has no due date. */
export function describeProjectDueDate(
  { t, formatter, today }: Pick<QueryContext, 't' | 'formatter' | 'today'>,
  { status, dueDate }: Project,
): { label: string; isOverdue: boolean } | null {
  if (dueDate === null || status === 'done') return null;
  const isOverdue = dueDate < today;
  const label = isOverdue
    ? t('projects.overdueSince', { day: formatter.formatDayInline(dueDate) })
    : t('projects.due', { day: formatter.formatOnDay(dueDate) });
  return { label, isOverdue };
}

export const projectsQueries: AreaQueries = {
  async listAgendaItems({ reader, t }, range) {
    const projects = await reader.listRecords('project', { isActive: true, ...range });
    return projects.map((project): AgendaItem => ({
      key: `project:${project.id}`,
      kind: 'project',
      area: 'projects',
      destination: getRecordDestination(project),
      title: project.title,
      subtitle: t('projects.agendaSubtitle'),
      date: project.dueDate ?? range.from,
      time: null,
    }));
  },
  async getSummary({ reader, t }) {
    const count = await reader.countRecords('project', { isActive: true });
    if (count > 0) return t('projects.openCount', { count });
    return (await reader.countRecords('project')) > 0 ? t('projects.allDone') : null;
  },
};
