import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContentRow } from '../../../components/Content/ContentRow';
import { PipelineCounts } from '../../../components/Content/Pipeline';
import { groupIntoSections } from '../../../components/Records/groupIntoSections';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listContentItems } from '../../../domain/areas/content/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function ContentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['content', 'list'], listContentItems);
  const addAction = { label: t('content.add'), onPress: () => navigation.navigate('ContentItemForm') };

  return (
    <Page title={t('areas.content')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(items) => (
          <RecordList
            header={items.length > 0 && <PipelineCounts />}
            sections={groupIntoSections(items, ({ status }) => t(`content.groups.${status}`))}
            getKey={(item) => item.id}
            renderItem={(item) => <ContentRow item={item} />}
            empty={<Notice area="content" message={t('content.empty')} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
