import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { NoteRow, noteIcons } from '../../../components/Notes/NoteRow';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { IconButton } from '../../../components/UI/IconButton';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import { listNotes, type Note } from '../../../domain/areas/notes/queries';
import { NOTE_KINDS } from '../../../domain/areas/notes/schema';
import { countDaysBetween, toLocalDate } from '../../../domain/dates/localDate';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { capitalizeText } from '../../../utils/text';

const FILTERS = ['all', ...NOTE_KINDS] as const;

export function NotesScreen() {
  const { t, formatter, today } = useEnvironment();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const kind = filter === 'all' ? undefined : filter;
  const query = usePagedQuery(['notes', filter], (context, page) => listNotes(context, page, kind));
  const addAction = {
    label: t(`notes.add.${kind ?? 'note'}`),
    onPress: () => navigation.navigate('NoteForm', { kind }),
  };

  function getSectionTitle(note: Note): string {
    const date = toLocalDate(new Date(note.updatedAt));
    return countDaysBetween(date, today) < 7
      ? t('notes.recent')
      : capitalizeText(formatter.formatDate(date, 'monthWithYear'));
  }

  return (
    <Page
      title={t('areas.notes')}
      actions={
        <>
          <IconButton
            icon="search-outline"
            accessibilityLabel={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <AddButton {...addAction} />
        </>
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('notes.kind')}
          options={FILTERS}
          value={filter}
          getLabel={(option) => t(`notes.filters.${option}`)}
          onChange={setFilter}
        />
      }
    >
      <QueryContent query={query} variant="rows">
        {(notes) => (
          <RecordList
            key={filter}
            sections={groupIntoSections(notes, getSectionTitle)}
            getKey={(note) => note.id}
            renderItem={(note) => <NoteRow note={note} />}
            empty={
              <Notice
                area="notes"
                icon={noteIcons[kind ?? 'note']}
                message={t(`notes.empty.${kind ?? 'note'}`)}
                action={addAction}
              />
            }
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
