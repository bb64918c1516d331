import { useNavigation } from '@react-navigation/native';

import { JournalRow } from '../../../components/Journal/JournalRow';
import { OnThisDay } from '../../../components/Journal/OnThisDay';
import { UnsavedDrafts } from '../../../components/Journal/UnsavedDrafts';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listJournalEntries } from '../../../domain/areas/journal/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { capitalizeText } from '../../../utils/text';

export function JournalScreen() {
  const { t, formatter } = useEnvironment();
  const navigation = useNavigation();
  const query = usePagedQuery(['journal', 'list'], listJournalEntries);
  const addAction = { label: t('journal.add'), onPress: () => navigation.navigate('JournalEntryForm') };

  return (
    <Page title={t('areas.journal')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(entries) => (
          <RecordList
            header={
              <>
                <UnsavedDrafts />
                <OnThisDay />
              </>
            }
            sections={groupIntoSections(entries, ({ date }) =>
              capitalizeText(formatter.formatDate(date, 'monthWithYear')),
            )}
            getKey={(entry) => entry.id}
            renderItem={(entry) => <JournalRow entry={entry} />}
            empty={<Notice area="journal" message={t('journal.empty')} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
