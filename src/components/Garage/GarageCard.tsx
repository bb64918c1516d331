import { useNavigation } from '@react-navigation/native';

import { formatDistance, formatEconomy } from '../../domain/areas/garage/format';
import { loadGarageCard, type VehicleOverview } from '../../domain/areas/garage/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CardHeadline } from '../Areas/CardHeadline';
import { Button } from '../UI/Button';
import { QueryContent } from '../UI/QueryContent';
import { Inline } from '../UI/Stack';
import { Typography } from '../UI/Typography';

function MainVehicle({ overview: { vehicle, mileage, economy } }: { overview: VehicleOverview }) {
  const environment = useEnvironment();
  const navigation = useNavigation();
  return (
    <>
      <CardHeadline
        title={vehicle.name}
        caption={
          mileage === null ? environment.t('garage.noMileage') : formatDistance(environment, mileage, vehicle)
        }
      />
      {economy !== null && (
        <Typography variant="caption" tone="secondaryText">
          {formatEconomy(environment, economy, vehicle)}
        </Typography>
      )}
      <Inline>
        <Button
          label={environment.t('garage.fuelLog.addShort')}
          variant="muted"
          size="small"
          onPress={() => navigation.navigate('FuelLogForm')}
        />
      </Inline>
    </>
  );
}

export function GarageCard() {
  const navigation = useNavigation();
  const query = useDataQuery(['garage', 'card'], loadGarageCard);
  return (
    <AreaCard area="garage">
      <QueryContent query={query} variant="inline">
        {(overview) =>
          overview ? (
            <MainVehicle overview={overview} />
          ) : (
            <NothingYet area="garage" onAdd={() => navigation.navigate('VehicleForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}
