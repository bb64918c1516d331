import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditedRecord } from '../../../components/Form/EditedRecord';
import { InitialFormData } from '../../../components/Form/InitialFormData';
import { Notice } from '../../../components/UI/Notice';
import { SheetPanel } from '../../../components/UI/SheetPanel';
import type { LogCollection, Vehicle } from '../../../domain/areas/garage/logs';
import { findMainVehicle, listVehicleChoices } from '../../../domain/areas/garage/queries';
import type { FieldsOf, RecordOf } from '../../../domain/records/collections';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useToday } from '../../../hooks/useEnvironment';
import { readDateParameter, readNumberParameter } from '../../linkParameters';

/** With `id` the form edits that log. The other parameters fill in a new one. */
export interface LogParams {
  id?: string;
  vehicleId?: string;
  date?: string;
  odometer?: string;
}

export type VehicleChoices = readonly [Vehicle, ...Vehicle[]];

export interface LogFormProps<Name extends LogCollection> {
  log: RecordOf<Name> | undefined;
  vehicles: VehicleChoices;
  /** The fields that every new log starts with. */
  initialReading: Partial<FieldsOf<'mileageLog'>>;
}

interface VehicleLogSheetProps<Name extends LogCollection> {
  collection: Name;
  params: LogParams | undefined;
  children(formProps: LogFormProps<Name>): ReactNode;
}

interface RequiredVehiclesProps {
  title: string;
  vehicles: Vehicle[];
  children(vehicles: VehicleChoices): ReactNode;
}

/** Asks for a vehicle while `vehicles` is empty, and continues to the log once one has been added. */
function RequiredVehicles({ title, vehicles, children }: RequiredVehiclesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: addedVehicle } = useDataQuery(['garage', 'mainVehicle'], findMainVehicle);
  const [firstVehicle = addedVehicle, ...otherVehicles] = vehicles;
  if (firstVehicle) return children([firstVehicle, ...otherVehicles]);
  return (
    <SheetPanel title={title} onClose={navigation.goBack}>
      <Notice
        area="garage"
        title={t('garage.noVehicleTitle')}
        message={t('garage.noVehicleMessage')}
        action={{ label: t('garage.vehicle.add'), onPress: () => navigation.navigate('VehicleForm') }}
      />
    </SheetPanel>
  );
}

/** Loads the log and the vehicles that it can be for, before its form mounts. */
export function VehicleLogSheet<Name extends LogCollection>({
  collection,
  params,
  children,
}: VehicleLogSheetProps<Name>) {
  const { t } = useTranslation();
  const today = useToday();
  const logCollection: LogCollection = collection;
  const title = t(`garage.${logCollection}.add`);

  function renderForm(log: RecordOf<Name> | undefined, vehicles: VehicleChoices) {
    const initialReading = {
      vehicleId: vehicles[0].id,
      date: readDateParameter(params?.date) ?? today,
      odometer: readNumberParameter(params?.odometer),
    };
    return children({ log, vehicles, initialReading });
  }

  return (
    <EditedRecord collection={collection} id={params?.id}>
      {(log) => {
        const vehicleId = log?.vehicleId ?? params?.vehicleId;
        return (
          <InitialFormData
            title={title}
            dataKey={['vehicleChoices', vehicleId]}
            load={(context) => listVehicleChoices(context, vehicleId)}
          >
            {(vehicles) => (
              <RequiredVehicles title={title} vehicles={vehicles}>
                {(choices) => renderForm(log, choices)}
              </RequiredVehicles>
            )}
          </InitialFormData>
        );
      }}
    </EditedRecord>
  );
}
