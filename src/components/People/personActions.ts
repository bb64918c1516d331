import { useTranslation } from 'react-i18next';

import { logInteraction, type Person } from '../../domain/areas/people/commands';
import type { InteractionType } from '../../domain/areas/people/schema';
import type { Localizer } from '../../domain/records/defineCollection';
import { useCommit } from '../../hooks/useCommit';
import type { DeletionText } from '../../hooks/useDeleteRecord';

/** Logs a contact at the current time, with Undo. */
export function useLogInteraction(): (person: Person, type: InteractionType) => Promise<boolean> {
  const { t } = useTranslation();
  const commit = useCommit();
  return ({ id: personId, name }, type) =>
    commit(
      (context) => logInteraction(context, context.createId(), { personId, type }),
      t(`people.logged.${type}`, { name }),
    );
}

export function getPersonDeletionText({ t }: Pick<Localizer, 't'>, { name }: Person): DeletionText {
  return {
    message: t('people.deleted', { name }),
    question: { title: t('people.deleteTitle', { name }), message: t('people.deleteMessage') },
  };
}
