import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { TextField } from '../../../components/Form/TextField';
import { saveLibraryItem, type LibraryItem } from '../../../domain/areas/library/commands';
import { LIBRARY_FORMATS, LIBRARY_STATUSES, libraryItemSchema } from '../../../domain/areas/library/schema';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { capitalizeText } from '../../../utils/text';
import { readChoiceParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function LibraryItemForm({
  item,
  params,
}: {
  item: LibraryItem | undefined;
  params: RouteParams['LibraryItemForm'];
}) {
  const { t } = useTranslation();
  const { commitChanges } = useRuntime();
  const id = useRecordId(item?.id);
  const form = useRecordForm(
    libraryItemSchema,
    item ?? {
      title: params?.title ?? '',
      creator: params?.creator ?? '',
      format: readChoiceParameter(params?.format, LIBRARY_FORMATS) ?? 'book',
      status: readChoiceParameter(params?.status, LIBRARY_STATUSES) ?? 'queued',
      finishedOn: null,
      body: '',
    },
  );
  const { control } = form;
  const isFinished = useWatch({ control, name: 'status' }) === 'finished';

  return (
    <FormSheet
      title={t(item ? 'library.edit' : 'library.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveLibraryItem(context, id, fields))}
    >
      <TextField control={control} name="title" label={t('fields.title')} autoFocus={!item} />
      <TextField control={control} name="creator" label={t('library.creator')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="format"
        label={t('library.format')}
        options={LIBRARY_FORMATS}
        getLabel={(format) => t(`library.formats.${format}`)}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('fields.status')}
        options={LIBRARY_STATUSES}
        getLabel={(status) => t(`library.statuses.${status}`)}
      />
      {isFinished && (
        <DateField
          control={control}
          name="finishedOn"
          label={t('library.finishedOn')}
          placeholder={capitalizeText(t('dates.today'))}
        />
      )}
      <TextField control={control} name="body" label={t('fields.notes')} multiline />
    </FormSheet>
  );
}

export function LibraryItemFormSheet({ route }: RouteProps<'LibraryItemForm'>) {
  return (
    <EditedRecord collection="libraryItem" id={route.params?.id}>
      {(item) => <LibraryItemForm item={item} params={route.params} />}
    </EditedRecord>
  );
}
