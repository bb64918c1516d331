import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishedThisYear } from '../../../components/Library/FinishedThisYear';
import { LibraryRow } from '../../../components/Library/LibraryRow';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { SegmentedControl } from '../../../components/UI/SegmentedControl';
import type { LibraryItem } from '../../../domain/areas/library/commands';
import { listFinishedItems, listUnfinishedItems } from '../../../domain/areas/library/queries';
import { splitLocalDate } from '../../../domain/dates/localDate';
import { usePagedQuery } from '../../../hooks/useDataQuery';
import { readChoiceParameter } from '../../linkParameters';
import type { AreaScreenProps } from '../../routeDefinition';

const FILTERS = ['unfinished', 'finished'] as const;

export function LibraryScreen({ section }: AreaScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(readChoiceParameter(section, FILTERS) ?? 'unfinished');
  const query = usePagedQuery(
    ['library', filter],
    filter === 'finished' ? listFinishedItems : listUnfinishedItems,
  );
  const addAction = { label: t('library.add'), onPress: () => navigation.navigate('LibraryItemForm') };
  const getSectionTitle = ({ finishedOn, status }: LibraryItem) =>
    finishedOn ? String(splitLocalDate(finishedOn).year) : t(`library.statuses.${status}`);

  return (
    <Page
      title={t('areas.library')}
      actions={<AddButton {...addAction} />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('areas.library')}
          options={FILTERS}
          value={filter}
          getLabel={(option) => t(`library.filters.${option}`)}
          onChange={setFilter}
        />
      }
    >
      <QueryContent query={query}>
        {(items) => (
          <RecordList
            key={filter}
            header={items.length > 0 && <FinishedThisYear />}
            sections={groupIntoSections(items, getSectionTitle)}
            getKey={(item) => item.id}
            renderItem={(item) => <LibraryRow item={item} />}
            empty={<Notice area="library" message={t(`library.empty.${filter}`)} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
