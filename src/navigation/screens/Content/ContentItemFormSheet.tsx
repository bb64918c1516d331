import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { saveContentItem, type ContentItem } from '../../../domain/areas/content/commands';
import { CONTENT_STATUSES, contentItemSchema } from '../../../domain/areas/content/schema';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter, readDateParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function ContentItemForm({
  item,
  params,
}: {
  item: ContentItem | undefined;
  params: RouteParams['ContentItemForm'];
}) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(item?.id);
  const form = useRecordForm(contentItemSchema, {
    ...(item ?? {
      title: params?.title ?? '',
      channel: '',
      publishDate: readDateParameter(params?.publishDate),
      body: '',
    }),
    status: readChoiceParameter(params?.status, CONTENT_STATUSES) ?? item?.status ?? 'idea',
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(item ? 'content.edit' : 'content.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveContentItem(context, id, fields))}
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!item} />
      <ChoiceField
        control={control}
        name="status"
        label={t('fields.status')}
        options={CONTENT_STATUSES}
        getLabel={(status) => t(`content.statuses.${status}`)}
      />
      <DateField control={control} name="publishDate" label={t('content.publishDate')} isOptional />
      <TextField
        control={control}
        name="channel"
        label={t('content.channel')}
        placeholder={t('content.channelPlaceholder')}
      />
      <TextField control={control} name="body" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function ContentItemFormSheet({ route }: RouteProps<'ContentItemForm'>) {
  return (
    <EditedRecord collection="contentItem" id={route.params?.id}>
      {(item) => <ContentItemForm item={item} params={route.params} />}
    </EditedRecord>
  );
}
