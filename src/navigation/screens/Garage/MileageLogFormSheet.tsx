import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/Form/DateTimeFields';
import { FormSheet } from '../../../components/Form/FormSheet';
import { mileageLogSchema } from '../../../domain/areas/garage/schema';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { RouteProps } from '../../routeDefinition';
import { OdometerField, useChosenVehicle, VehicleField } from './LogFields';
import { useLogSheetProps } from './useLogSheetProps';
import { VehicleLogSheet, type LogFormProps } from './VehicleLogSheet';

function MileageLogForm({ log, vehicles, initialReading }: LogFormProps<'mileageLog'>) {
  const { t } = useTranslation();
  const form = useRecordForm(mileageLogSchema, log ?? initialReading);
  const { control } = form;
  const vehicle = useChosenVehicle({ control, name: 'vehicleId' }, vehicles);
  const sheetProps = useLogSheetProps('mileageLog', log);
  return (
    <FormSheet {...sheetProps} form={form}>
      <VehicleField control={control} name="vehicleId" vehicles={vehicles} />
      <OdometerField control={control} name="odometer" vehicle={vehicle} autoFocus={!log} />
      <DateField control={control} name="date" label={t('fields.date')} />
    </FormSheet>
  );
}

export function MileageLogFormSheet({ route: { params } }: RouteProps<'MileageLogForm'>) {
  return (
    <VehicleLogSheet collection="mileageLog" params={params}>
      {(formProps) => <MileageLogForm {...formProps} />}
    </VehicleLogSheet>
  );
}
