import { useWatch } from 'react-hook-form';

import { CurrencyField, SwitchField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { FormSheet } from '../../../components/Form/FormSheet';
import { MoneyField, NumberField } from '../../../components/Form/NumberField';
import { Columns } from '../../../components/UI/Columns';
import { fuelLogSchema } from '../../../domain/areas/garage/schema';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { readNumberParameter } from '../../linkParameters';
import { readAmountParameter, readCurrencyParameter } from '../../moneyParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';
import { OdometerField, useChosenVehicle, VehicleField } from './LogFields';
import { useLogSheetProps } from './useLogSheetProps';
import { VehicleLogSheet, type LogFormProps } from './VehicleLogSheet';

function FuelLogForm({
  log,
  vehicles,
  initialReading,
  params,
}: LogFormProps<'fuelLog'> & { params: RouteParams['FuelLogForm'] }) {
  const { t, settings } = useEnvironment();
  const initialCurrency = readCurrencyParameter(params?.currency) ?? settings.currency;
  const form = useRecordForm(
    fuelLogSchema,
    log ?? {
      ...initialReading,
      volume: readNumberParameter(params?.volume),
      costMinor: readAmountParameter(params?.cost, initialCurrency),
      currency: initialCurrency,
      isFullTank: true,
    },
  );
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const vehicle = useChosenVehicle({ control, name: 'vehicleId' }, vehicles);
  const sheetProps = useLogSheetProps('fuelLog', log);

  return (
    <FormSheet {...sheetProps} form={form}>
      <VehicleField control={control} name="vehicleId" vehicles={vehicles} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <Columns>
        <NumberField
          control={control}
          name="volume"
          label={t('garage.fuelLog.volume')}
          suffix={vehicle.volumeUnit}
          autoFocus={!log}
        />
        <MoneyField control={control} name="costMinor" currency={currency} label={t('garage.cost')} />
      </Columns>
      <OdometerField control={control} name="odometer" vehicle={vehicle} />
      <SwitchField control={control} name="isFullTank" label={t('garage.fuelLog.isFullTank')} />
      {log && (
        <SwitchField
          control={control}
          name="isAfterMissedFill"
          label={t('garage.fuelLog.isAfterMissedFill')}
        />
      )}
      <CurrencyField control={control} name="currency" label={t('fields.currency')} />
    </FormSheet>
  );
}

export function FuelLogFormSheet({ route: { params } }: RouteProps<'FuelLogForm'>) {
  return (
    <VehicleLogSheet collection="fuelLog" params={params}>
      {(formProps) => <FuelLogForm {...formProps} params={params} />}
    </VehicleLogSheet>
  );
}
