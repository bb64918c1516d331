import type { QueryContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { CommandError } from '../../errors';
import { putRecord, type RecordChange } from '../../records/changes';
import type { InputOf, RecordOf } from '../../records/collections';
import type { ContentStatus } from './schema';

export type ContentItem = RecordOf<'contentItem'>;

/** A scheduled item needs a publish date. A published one without a date gets today's. */
export function saveContentItem(
  { t, today }: QueryContext,
  id: string,
  fields: InputOf<'contentItem'>,
): RecordChange[] {
  const isPublished = fields.status === 'published';
  const publishDate = fields.publishDate ?? (isPublished ? today : null);
  if (fields.status === 'scheduled' && publishDate === null) {
    throw new CommandError('publishDate is required when status is "scheduled"', {
      userMessage: t('content.errors.dateRequired'),
      field: 'publishDate',
    });
  }
  assertNotFuture(isPublished ? publishDate : null, today, {
    field: 'publishDate',
    userMessage: t('content.errors.futureDate'),
  });
  return [putRecord('contentItem', id, { ...fields, publishDate })];
}

/** Publishing ahead of the planned date moves the date to today. */
export async function setContentStatus(
  context: QueryContext,
  id: string,
  status: ContentStatus,
): Promise<RecordChange[]> {
  const item = await context.reader.getRecord('contentItem', id);
  if (!item) return [];
  const isEarly = status === 'published' && item.publishDate !== null && item.publishDate > context.today;
  return saveContentItem(context, id, {
    ...item,
    status,
    publishDate: isEarly ? context.today : item.publishDate,
  });
}
