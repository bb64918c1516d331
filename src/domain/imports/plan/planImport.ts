import { salesDaySchema } from '../../areas/money/schema';
import { putSalesDay } from '../../areas/money/sales';
import { taskSchema } from '../../areas/tasks/schema';
import { deriveRecordId } from '../../records/changes';
import type { FieldsOf } from '../../records/collections';
import { RowError } from '../importErrors';
import { getNameKey } from '../importText';
import type { ImportBatch, ImportPlan, Numbered, TaskEntry } from '../importTypes';
import { planFuel } from './planFuel';
import { planPeople } from './planPeople';
import { listAllRecords, planRecords, validateFields, type PlanContext } from './planRecords';

function getTaskKey({ title, dueDate }: FieldsOf<'task'>): string {
  return `${dueDate} ${getNameKey(title)}`;
}

async function planTasks(context: PlanContext, entries: Numbered<TaskEntry>[]): Promise<ImportPlan> {
  const openTaskKeys = new Set((await listAllRecords(context, 'task', { isActive: true })).map(getTaskKey));
  // A project can hold one title several times, such as "Review" under each of its parts.
  const occurrenceCounts = new Map<string, number>();
  return planRecords(context, entries, (entry) => {
    const { title } = entry.fields;
    const sourceKey = `${entry.dateText}\n${getNameKey(title)}`;
    const occurrenceCount = (occurrenceCounts.get(sourceKey) ?? 0) + 1;
    occurrenceCounts.set(sourceKey, occurrenceCount);

    const fields = validateFields(taskSchema, entry.fields, title);
    if (openTaskKeys.has(getTaskKey(fields))) throw new RowError('duplicate', { title });
    const id = deriveRecordId('task', 'import', sourceKey, String(occurrenceCount));
    return { title, record: { collection: 'task', id, fields } };
  });
}

function planSales(context: PlanContext, entries: Numbered<FieldsOf<'salesDay'>>[]): Promise<ImportPlan> {
  return planRecords(context, entries, (entry) => {
    const fields = validateFields(salesDaySchema, entry);
    return { record: { collection: 'salesDay', id: putSalesDay(fields).id, fields } };
  });
}

function planEntries(context: PlanContext, batch: ImportBatch): Promise<ImportPlan> {
  switch (batch.kind) {
    case 'people':
      return planPeople(context, batch.entries);
    case 'tasks':
      return planTasks(context, batch.entries);
    case 'sales':
      return planSales(context, batch.entries);
    case 'fuel':
      return planFuel(context, batch.entries);
  }
}

/** What importing `batch` would add now, and what it would skip. Writes nothing. */
export async function planImport(context: PlanContext, batch: ImportBatch): Promise<ImportPlan> {
  const { newRecords, skippedRows } = await planEntries(context, batch);
  return {
    newRecords,
    skippedRows: [...batch.skippedRows, ...skippedRows].sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
  };
}
