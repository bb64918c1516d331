import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { RecordField } from '../../../components/Form/RecordField';
import { TextField } from '../../../components/Form/TextField';
import { saveTripItem, type TripItem } from '../../../domain/areas/travel/commands';
import { TRIP_LISTS, tripItemSchema } from '../../../domain/areas/travel/schema';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { readChoiceParameter } from '../../linkParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';

function TripItemForm({ item, params }: { item: TripItem | undefined; params: RouteParams['TripItemForm'] }) {
  const { t, today } = useEnvironment();
  const { commitChanges } = useRuntime();
  const deleteRecord = useDeleteRecord();
  const id = useRecordId(item?.id);
  const form = useRecordForm(
    tripItemSchema,
    item ?? {
      tripId: params?.tripId,
      list: readChoiceParameter(params?.list, TRIP_LISTS) ?? 'packing',
      text: params?.text ?? '',
    },
  );
  const { control } = form;

  return (
    <FormSheet
      title={t(item ? 'travel.editItem' : 'travel.newItem')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveTripItem(context, id, fields))}
      onDelete={item && (() => deleteRecord(item, { message: t('travel.itemDeleted') }))}
    >
      <TextField control={control} name="text" label={t('travel.item')} autoFocus={!item} />
      <ChoiceField
        control={control}
        name="list"
        label={t('travel.list')}
        options={TRIP_LISTS}
        getLabel={(list) => t(`travel.lists.${list}`)}
      />
      <RecordField
        control={control}
        name="tripId"
        label={t('travel.trip')}
        collection="trip"
        filter={{ from: today }}
      />
    </FormSheet>
  );
}

export function TripItemFormSheet({ route }: RouteProps<'TripItemForm'>) {
  return (
    <EditedRecord collection="tripItem" id={route.params?.id}>
      {(item) => <TripItemForm item={item} params={route.params} />}
    </EditedRecord>
  );
}
