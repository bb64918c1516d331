import { DateField } from '../../../components/Form/DateTimeFields';
import { FormSheet } from '../../../components/Form/FormSheet';
import { PriceFields } from '../../../components/Form/PriceFields';
import { TextField } from '../../../components/Form/TextField';
import { serviceLogSchema } from '../../../domain/areas/garage/schema';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { readAmountParameter, readCurrencyParameter } from '../../moneyParameters';
import type { RouteParams, RouteProps } from '../../routeDefinition';
import { OdometerField, useChosenVehicle, VehicleField } from './LogFields';
import { useLogSheetProps } from './useLogSheetProps';
import { VehicleLogSheet, type LogFormProps } from './VehicleLogSheet';

function ServiceLogForm({
  log,
  vehicles,
  initialReading,
  params,
}: LogFormProps<'serviceLog'> & { params: RouteParams['ServiceLogForm'] }) {
  const { t, settings } = useEnvironment();
  const currency = readCurrencyParameter(params?.currency) ?? settings.currency;
  const form = useRecordForm(
    serviceLogSchema,
    log ?? {
      ...initialReading,
      description: params?.description ?? '',
      costMinor: readAmountParameter(params?.cost, currency),
      currency,
    },
  );
  const { control } = form;
  const vehicle = useChosenVehicle({ control, name: 'vehicleId' }, vehicles);
  const sheetProps = useLogSheetProps('serviceLog', log);

  return (
    <FormSheet {...sheetProps} form={form}>
      <VehicleField control={control} name="vehicleId" vehicles={vehicles} />
      <TextField
        control={control}
        name="description"
        label={t('garage.serviceLog.description')}
        placeholder={t('garage.serviceLog.placeholder')}
        autoFocus={!log}
      />
      <DateField control={control} name="date" label={t('fields.date')} />
      <PriceFields control={control} name="costMinor" currencyName="currency" label={t('garage.cost')} />
      <OdometerField control={control} name="odometer" vehicle={vehicle} />
    </FormSheet>
  );
}

export function ServiceLogFormSheet({ route: { params } }: RouteProps<'ServiceLogForm'>) {
  return (
    <VehicleLogSheet collection="serviceLog" params={params}>
      {(formProps) => <ServiceLogForm {...formProps} params={params} />}
    </VehicleLogSheet>
  );
}
