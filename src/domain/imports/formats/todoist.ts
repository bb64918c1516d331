import { memoizeByKey } from '../../../utils/memoize';
import type { SkippedRow } from '../importErrors';
import { cleanTitle, getNameKey } from '../importText';
import type { ImportBatch, Numbered, ParseContext, TaskEntry } from '../importTypes';
import { createDateOrderResolver } from '../table/dateCells';
import type { TableRow } from '../table/parseRows';
import {
  assertAlignedCells,
  createCellError,
  describeCell,
  findColumn,
  readCell,
  requireCell,
  requireColumn,
  type Column,
  type Table,
  type TableFormat,
} from '../table/table';
import { visitRows } from '../visitRows';
import { parseSchedule, type Schedule } from './todoistSchedule';

/** Rows that lay out the project and hold no task. */
const LAYOUT_TYPES = ['meta', 'section'];

function appendNote({ fields }: TaskEntry, text: string): void {
  fields.notes = [fields.notes, text].filter(Boolean).join('\n\n');
}

function createScheduleReader({ rows }: Table, columns: (Column | null)[], context: ParseContext) {
  const resolveDateOrder = createDateOrderResolver({ rows, columns }, context);
  const parseInBothOrders = memoizeByKey((text: string) => ({
    dayFirst: parseSchedule(text, 'dayFirst', context),
    monthFirst: parseSchedule(text, 'monthFirst', context),
  }));
  return function readSchedule(row: TableRow, column: Column): Schedule | null {
    const schedules = parseInBothOrders(readCell(row, column));
    const { dayFirst, monthFirst } = schedules;
    if (!dayFirst || !monthFirst || dayFirst.dueDate === monthFirst.dueDate) return dayFirst ?? monthFirst;
    return schedules[resolveDateOrder(row, column)];
  };
}

async function readTasks(table: Table, context: ParseContext): Promise<ImportBatch> {
  const { header, rows } = table;
  const columns = {
    type: requireColumn(header, 'TYPE'),
    content: requireColumn(header, 'CONTENT'),
    date: requireColumn(header, 'DATE'),
    description: findColumn(header, 'DESCRIPTION'),
    deadline: findColumn(header, 'DEADLINE'),
  };
  const readSchedule = createScheduleReader(table, [columns.date, columns.deadline], context);
  const entries: Numbered<TaskEntry>[] = [];
  const omissions: SkippedRow[] = [];
  /** The task that a comment row belongs to. */
  let currentTask: TaskEntry | null = null;

  function readTask(row: TableRow): TaskEntry {
    const title = cleanTitle(requireCell(row, columns.content));
    const dateColumn =
      [columns.date, columns.deadline].find((column) => readCell(row, column) !== '') ?? null;
    const dateText = readCell(row, dateColumn);
    const schedule = dateColumn && readSchedule(row, dateColumn);
    const fields = { title, notes: readCell(row, columns.description), ...schedule };
    const task = { rowNumber: row.rowNumber, dateText, fields };

    if (dateColumn && !schedule) {
      appendNote(task, context.t('imports.notes.date', { dateText }));
      omissions.push({ ...describeCell(row, dateColumn), reason: 'scheduleOmitted', title });
    }
    const deadline = dateColumn === columns.date && readCell(row, columns.deadline);
    if (deadline) appendNote(task, context.t('imports.notes.deadline', { dateText: deadline }));
    entries.push(task);
    return task;
  }

  const skippedRows = await visitRows(rows, context.onProgress, (row) => {
    const type = getNameKey(readCell(row, columns.type));
    if (type === '' && readCell(row, columns.content) === '') return;
    if (type !== 'note') currentTask = null;
    assertAlignedCells(table, row);
    if (type === 'task') currentTask = readTask(row);
    else if (currentTask) appendNote(currentTask, readCell(row, columns.content));
    else if (!LAYOUT_TYPES.includes(type)) {
      throw createCellError(type === '' ? 'missingValue' : 'invalidValue', row, columns.type);
    }
  });
  return { kind: 'tasks', entries, skippedRows: [...skippedRows, ...omissions] };
}

/** A Todoist project exported as CSV. Subtasks become tasks, and comments go into the notes. */
export const todoistFormat: TableFormat = {
  signature: ['CONTENT', 'INDENT', 'DATE_LANG', 'TYPE'],
  read: readTasks,
};
