import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { VehicleCard } from '../../../components/Garage/VehicleCard';
import { AddButton } from '../../../components/Records/HeaderButtons';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listVehicleOverviews } from '../../../domain/areas/garage/queries';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function GarageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['garage', 'vehicles'], listVehicleOverviews);
  const addAction = { label: t('garage.vehicle.add'), onPress: () => navigation.navigate('VehicleForm') };
  return (
    <Page title={t('areas.garage')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(items) => (
          <RecordList
            variant="cards"
            sections={[{ key: 'vehicles', items }]}
            getKey={({ vehicle }) => vehicle.id}
            renderItem={(overview) => <VehicleCard overview={overview} />}
            empty={<Notice area="garage" message={t('garage.empty')} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}
