import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import { DateField } from '../../../components/Form/DateTimeFields';
import { EditedRecord } from '../../../components/Form/EditedRecord';
import { FormSheet } from '../../../components/Form/FormSheet';
import { NumberField } from '../../../components/Form/NumberField';
import { TextField } from '../../../components/Form/TextField';
import { saveVehicle } from '../../../domain/areas/garage/commands';
import type { Vehicle } from '../../../domain/areas/garage/logs';
import { DISTANCE_UNITS, vehicleInputSchema, VOLUME_UNITS } from '../../../domain/areas/garage/schema';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useRecordForm, useRecordId } from '../../../hooks/useRecordForm';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RouteProps } from '../../routeDefinition';

const DEFAULT_UNITS = {
  metric: { distanceUnit: 'km', volumeUnit: 'L' },
  imperial: { distanceUnit: 'mi', volumeUnit: 'gal' },
} as const;

function VehicleForm({ vehicle, name = '' }: { vehicle: Vehicle | undefined; name?: string }) {
  const { t, settings } = useEnvironment();
  const { commitChanges } = useRuntime();
  const id = useRecordId(vehicle?.id);
  const form = useRecordForm(
    vehicleInputSchema,
    vehicle ?? { name, odometer: null, registrationDue: null, ...DEFAULT_UNITS[settings.units] },
  );
  const { control } = form;
  const distanceUnit = useWatch({ control, name: 'distanceUnit' });

  return (
    <FormSheet
      title={t(vehicle ? 'garage.vehicle.edit' : 'garage.vehicle.new')}
      form={form}
      onSubmit={(fields) => commitChanges((context) => saveVehicle(context, id, fields))}
    >
      <TextField control={control} name="name" label={t('fields.name')} autoFocus={!vehicle} />
      {!vehicle && (
        <NumberField
          control={control}
          name="odometer"
          label={t('garage.odometer')}
          keypad="integer"
          suffix={distanceUnit}
        />
      )}
      <DateField control={control} name="registrationDue" label={t('garage.registration.field')} isOptional />
      <ChoiceField
        control={control}
        name="distanceUnit"
        label={t('garage.vehicle.distanceUnit')}
        options={DISTANCE_UNITS}
        getLabel={(unit) => t(`garage.units.${unit}`)}
      />
      <ChoiceField
        control={control}
        name="volumeUnit"
        label={t('garage.vehicle.volumeUnit')}
        hint={vehicle && t('garage.vehicle.unitsHint')}
        options={VOLUME_UNITS}
        getLabel={(unit) => t(`garage.units.${unit}`)}
      />
    </FormSheet>
  );
}

export function VehicleFormSheet({ route }: RouteProps<'VehicleForm'>) {
  return (
    <EditedRecord collection="vehicle" id={route.params?.id}>
      {(vehicle) => <VehicleForm vehicle={vehicle} name={route.params?.name} />}
    </EditedRecord>
  );
}
