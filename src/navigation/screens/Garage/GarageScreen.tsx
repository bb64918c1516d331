import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { VehicleCard } from '../../../components/Garage/VehicleCard';
import { AreaListPage } from '../../../components/Records/AreaListPage';
import { listVehicleOverviews } from '../../../domain/areas/garage/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function GarageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['garage', 'vehicles'], listVehicleOverviews);
  return (
    <AreaListPage
      area="garage"
      query={query}
      addAction={{ label: t('garage.vehicle.add'), onPress: () => navigation.navigate('VehicleForm') }}
      emptyMessage={t('garage.empty')}
      variant="cards"
      getSections={(items) => [{ key: 'vehicles', items }]}
      getKey={({ vehicle }) => vehicle.id}
      renderItem={(overview) => <VehicleCard overview={overview} />}
    />
  );
}
