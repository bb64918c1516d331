import { useWatch } from 'react-hook-form';

import { CurrencyField } from '../../../components/Form/ChoiceFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { NumberField } from '../../../components/Form/NumberField';
import { TextField } from '../../../components/Form/TextField';
import { Columns } from '../../../components/UI/Columns';
import { watchItemSchema } from '../../../domain/areas/money/schema';
import { saveWatchItem, type WatchItem } from '../../../domain/areas/money/watchlist';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RouteProps } from '../../routeDefinition';

function WatchItemForm({ item, symbol = '' }: { item: WatchItem | undefined; symbol?: string }) {
  const { t, formatter, settings } = useEnvironment();
  const { commitChanges } = useRuntime();
  const id = useRecordId(item?.id);
  const form = useRecordForm(
    watchItemSchema,
    item ?? {
      symbol,
      name: '',
      currency: settings.currency,
      lastPrice: null,
      alertAbove: null,
      alertBelow: null,
    },
  );
  const { control } = form;
  const suffix = formatter.getCurrencySymbol(useWatch({ control, name: 'currency' }));

  return (
    <FormSheet
      title={t(item ? 'money.watchlist.edit' : 'money.watchlist.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveWatchItem(context, id, fields))}
    >
      <Columns>
        <TextField
          control={control}
          name="symbol"
          label={t('money.watchlist.symbol')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!item}
        />
        <TextField control={control} name="name" label={t('fields.name')} />
      </Columns>
      <Columns>
        <NumberField
          control={control}
          name="lastPrice"
          label={t('money.watchlist.price')}
          suffix={suffix}
          autoFocus={item !== undefined}
        />
        <CurrencyField control={control} name="currency" label={t('fields.currency')} />
      </Columns>
      <Columns>
        <NumberField
          control={control}
          name="alertAbove"
          label={t('money.watchlist.alertAbove')}
          suffix={suffix}
        />
        <NumberField
          control={control}
          name="alertBelow"
          label={t('money.watchlist.alertBelow')}
          suffix={suffix}
        />
      </Columns>
    </FormSheet>
  );
}

export function WatchItemFormSheet({ route }: RouteProps<'WatchItemForm'>) {
  return (
    <EditedRecord collection="watchItem" id={route.params?.id}>
      {(item) => <WatchItemForm item={item} symbol={route.params?.symbol} />}
    </EditedRecord>
  );
}
