import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContentRow } from '../../../components/Content/ContentRow';
import { PipelineCounts } from '../../../components/Content/PipelineCounts';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { listContentItems } from '../../../domain/areas/content/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function ContentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['content', 'list'], listContentItems);

  return (
    <AreaListPage
      area="content"
      query={query}
      addAction={{ label: t('content.add'), onPress: () => navigation.navigate('ContentItemForm') }}
      emptyMessage={t('content.empty')}
      renderHeader={(items) => items.length > 0 && <PipelineCounts />}
      getSections={(items) => groupIntoSections(items, ({ status }) => t(`content.groups.${status}`))}
      getKey={(item) => item.id}
      renderItem={(item) => <ContentRow item={item} />}
    />
  );
}
