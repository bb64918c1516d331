import { useTranslation } from 'react-i18next';

import type { DeletionText } from '../../hooks/useDeleteRecord';

export function useProjectDeletionText(taskCount: number): DeletionText {
  const { t } = useTranslation();
  const question = {
    title: t('projects.deleteTitle'),
    message: t('projects.deleteMessage', { count: taskCount }),
  };
  return { message: t('projects.deleted'), question: taskCount > 0 ? question : undefined };
}
