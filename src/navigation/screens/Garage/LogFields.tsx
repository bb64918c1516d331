import { useWatch, type FieldValues } from 'react-hook-form';

import { ChoiceField } from '../../../components/Form/ChoiceFields';
import type { FieldProps } from '../../../components/Form/FieldFrame';
import { NumberField } from '../../../components/Form/NumberField';
import { formatDistance } from '../../../domain/areas/garage/format';
import { loadMileage, type Vehicle } from '../../../domain/areas/garage/logs';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { VehicleChoices } from './VehicleLogSheet';

type LogFieldProps<Values extends FieldValues, Output> = Pick<FieldProps<Values, Output>, 'control' | 'name'>;

/** The vehicle whose ID the field `name` holds. */
export function useChosenVehicle<Values extends FieldValues, Output>(
  { control, name }: LogFieldProps<Values, Output>,
  vehicles: VehicleChoices,
): Vehicle {
  const vehicleId = useWatch({ control, name });
  return vehicles.find(({ id }) => id === vehicleId) ?? vehicles[0];
}

/** Hidden when there is only one vehicle to choose. */
export function VehicleField<Values extends FieldValues, Output>({
  vehicles,
  ...fieldProps
}: LogFieldProps<Values, Output> & { vehicles: VehicleChoices }) {
  const { t } = useEnvironment();
  if (vehicles.length === 1) return null;
  const names = new Map(vehicles.map(({ id, name }) => [id, name]));
  return (
    <ChoiceField
      {...fieldProps}
      label={t('garage.vehicle.label')}
      options={[...names.keys()]}
      getLabel={(id) => names.get(id) ?? ''}
    />
  );
}

export function OdometerField<Values extends FieldValues, Output>({
  vehicle,
  ...fieldProps
}: LogFieldProps<Values, Output> & { vehicle: Vehicle; autoFocus?: boolean }) {
  const environment = useEnvironment();
  const { t } = environment;
  const { data: mileage = null } = useDataQuery(['garage', 'mileage', vehicle.id], (context) =>
    loadMileage(context, vehicle.id),
  );
  return (
    <NumberField
      {...fieldProps}
      label={t('garage.odometer')}
      hint={
        mileage === null
          ? undefined
          : t('garage.lastReading', {
              name: vehicle.name,
              distance: formatDistance(environment, mileage, vehicle),
            })
      }
      keypad="integer"
      suffix={vehicle.distanceUnit}
    />
  );
}
