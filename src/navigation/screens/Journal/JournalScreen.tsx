import { useNavigation } from '@react-navigation/native';

import { JournalRow } from '../../../components/Journal/JournalRow';
import { OnThisDay } from '../../../components/Journal/OnThisDay';
import { UnsavedDrafts } from '../../../components/Journal/UnsavedDrafts';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { listJournalEntries } from '../../../domain/areas/journal/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { journalDraftsValue } from '../../../services/journal/journalDrafts';
import { capitalizeText } from '../../../utils/text';

export function JournalScreen() {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const [drafts] = useDeviceValue(journalDraftsValue);
  const query = usePagedQuery(['journal', 'list'], listJournalEntries);

  return (
    <AreaListPage
      area="journal"
      query={query}
      addAction={{ label: t('journal.add'), onPress: () => navigation.navigate('JournalEntryForm') }}
      emptyMessage={t('journal.empty')}
      renderHeader={(entries) =>
        entries.length + Object.keys(drafts).length > 0 && (
          <>
            <UnsavedDrafts drafts={drafts} />
            <OnThisDay />
          </>
        )
      }
      getSections={(entries) =>
        groupIntoSections(entries, ({ date }) => capitalizeText(formatter.formatDate(date, 'monthWithYear')))
      }
      getKey={(entry) => entry.id}
      renderItem={(entry) => <JournalRow entry={entry} />}
    />
  );
}
