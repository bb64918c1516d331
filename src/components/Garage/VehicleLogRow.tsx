import { useNavigation } from '@react-navigation/native';

import { formatDistance, formatVolume } from '../../domain/areas/garage/format';
import { getLogCost, type Vehicle, type VehicleLog } from '../../domain/areas/garage/logs';
import type { Localizer } from '../../domain/records/defineCollection';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { joinDetails } from '../../utils/text';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';

const ICONS = {
  fuelLog: 'water-outline',
  serviceLog: 'construct-outline',
  mileageLog: 'speedometer-outline',
} as const;
const FORM_ROUTES = {
  fuelLog: 'FuelLogForm',
  serviceLog: 'ServiceLogForm',
  mileageLog: 'MileageLogForm',
} as const;

function getLogTitle(localizer: Localizer, log: VehicleLog, vehicle: Vehicle): string {
  switch (log.collection) {
    case 'fuelLog':
      return localizer.t(log.isFullTank ? 'garage.fuelLog.full' : 'garage.fuelLog.partial', {
        volume: formatVolume(localizer, log.volume, vehicle),
      });
    case 'serviceLog':
      return log.description;
    case 'mileageLog':
      return localizer.t('garage.mileageLog.title');
  }
}

export function VehicleLogRow({ log, vehicle }: { log: VehicleLog; vehicle: Vehicle }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  return (
    <SwipeActions onDelete={() => deleteRecord(log, { message: t('garage.logDeleted') })}>
      <Row
        area="garage"
        icon={ICONS[log.collection]}
        title={getLogTitle(environment, log, vehicle)}
        subtitle={joinDetails(
          formatter.formatDay(log.date),
          formatDistance(environment, log.odometer, vehicle),
        )}
        value={log.collection === 'mileageLog' ? undefined : formatter.formatMoney(getLogCost(log))}
        onPress={() => navigation.navigate(FORM_ROUTES[log.collection], { id: log.id })}
      />
    </SwipeActions>
  );
}
