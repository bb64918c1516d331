import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishedThisYear } from '../../../components/Library/FinishedThisYear';
import { LibraryRow } from '../../../components/Library/LibraryRow';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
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
  const getSectionTitle = ({ finishedOn, status }: LibraryItem) =>
    finishedOn ? String(splitLocalDate(finishedOn).year) : t(`library.statuses.${status}`);

  return (
    <AreaListPage
      area="library"
      query={query}
      addAction={{
        label: t('library.add'),
        onPress: () =>
          navigation.navigate('LibraryItemForm', { status: filter === 'finished' ? 'finished' : 'queued' }),
      }}
      emptyMessage={t(`library.empty.${filter}`)}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('areas.library')}
          options={FILTERS}
          value={filter}
          getLabel={(option) => t(`library.filters.${option}`)}
          onChange={setFilter}
        />
      }
      listKey={filter}
      renderHeader={(items) => items.length > 0 && <FinishedThisYear />}
      getSections={(items) => groupIntoSections(items, getSectionTitle)}
      getKey={(item) => item.id}
      renderItem={(item) => <LibraryRow item={item} />}
    />
  );
}
