import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isEntryBlank } from '../../domain/areas/journal/commands';
import { getExcerpt, type JournalFields } from '../../domain/areas/journal/schema';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';

/** Drafts that could not be written to their entry. A row reopens the editor, which tries again. */
export function UnsavedDrafts({ drafts }: { drafts: Record<string, JournalFields> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // While the editor covers this screen, its draft is only waiting for the next autosave.
  if (!useIsFocused()) return null;
  return (
    <RowGroup>
      {Object.entries(drafts)
        .filter(([, draft]) => !isEntryBlank(draft))
        .map(([id, draft]) => (
          <Row
            key={id}
            icon="alert-circle-outline"
            title={getExcerpt(draft.title || draft.body)}
            subtitle={t('journal.unsavedDraft')}
            subtitleTone="danger"
            hasChevron
            onPress={() => navigation.navigate('JournalEntryForm', { id })}
          />
        ))}
    </RowGroup>
  );
}
