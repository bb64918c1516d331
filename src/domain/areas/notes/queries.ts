import type { QueryContext } from '../../context';
import type { RecordOf } from '../../records/collections';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { NoteKind } from './schema';

export type Note = RecordOf<'note'>;

/** The most recently edited first. */
export function listNotes({ reader }: QueryContext, page: Page, kind?: NoteKind): Promise<Note[]> {
  return reader.listRecords('note', { where: { kind }, order: 'desc', ...page });
}

export async function findLatestNote(context: QueryContext): Promise<Note | null> {
  const [note] = await listNotes(context, { limit: 1, offset: 0 });
  return note ?? null;
}

export const notesQueries: AreaQueries = {
  async getSummary({ reader, t, formatter }) {
    const count = await reader.countRecords('note');
    return count > 0 ? t('notes.count', { count, total: formatter.formatNumber(count) }) : null;
  },
};
