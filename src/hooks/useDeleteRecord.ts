import { useTranslation } from 'react-i18next';

import type { RecordReference } from '../domain/records/collections';
import { deleteWithChildren } from '../domain/records/deletion';
import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';

export interface DeletionText {
  /** The toast, such as "Trip deleted". */
  message: string;
  /** For a record with children: asked first, and says what goes with it. */
  question?: { title: string; message: string };
}

/** Deletes a record and its children, with Undo. Resolves to whether it was deleted. */
export function useDeleteRecord(): (reference: RecordReference, text: DeletionText) => Promise<boolean> {
  const { t } = useTranslation();
  const commit = useCommit();
  const confirm = useConfirm();
  return async (reference, { message, question }) => {
    if (question && !(await confirm({ ...question, confirmLabel: t('common.delete') }))) return false;
    return commit((context) => deleteWithChildren(context, reference), message);
  };
}
