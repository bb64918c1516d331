import { useNavigation } from '@react-navigation/native';

import { PipelinePosition } from '../../../components/Content/PipelinePosition';
import { useAdvanceContent } from '../../../components/Content/useAdvanceContent';
import { AdvanceButton } from '../../../components/Records/AdvanceButton';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { NotesCard } from '../../../components/Records/NotesCard';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import { describePublishDate, isContentLate } from '../../../domain/areas/content/queries';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

export function ContentItemDetailScreen({ record: item }: DetailProps<'contentItem'>) {
  const environment = useEnvironment();
  const { t, today } = environment;
  const navigation = useNavigation();
  const advanceAction = useAdvanceContent(item);
  const dateLabel = describePublishDate(environment, item);

  return (
    <Page
      title={t('areas.content')}
      actions={<EditButton onPress={() => navigation.navigate('ContentItemForm', { id: item.id })} />}
    >
      <PageScroll>
        <Typography variant="title" selectable>
          {item.title}
        </Typography>
        <Inline>
          {item.channel ? <Tag label={item.channel} /> : null}
          {dateLabel ? (
            <Tag tone={isContentLate(item, today) ? 'danger' : 'info'} label={dateLabel} />
          ) : (
            <Tag label={t('content.noDate')} />
          )}
        </Inline>
        <PipelinePosition currentStatus={item.status} />
        <NotesCard text={item.body} />
        {advanceAction && <AdvanceButton label={advanceAction.label} onPress={advanceAction.onPress} />}
        <DeleteButton record={item} message={t('record.deleted')} />
      </PageScroll>
    </Page>
  );
}
