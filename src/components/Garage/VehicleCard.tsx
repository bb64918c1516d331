import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { formatDistance, formatEconomy } from '../../domain/areas/garage/format';
import type { Vehicle } from '../../domain/areas/garage/logs';
import { describeRegistration, type VehicleOverview } from '../../domain/areas/garage/queries';
import { useDeleteRecord, type DeletionText } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { space } from '../../theme/measurements';
import { Button } from '../UI/Button';
import { Columns } from '../UI/Columns';
import { Figure } from '../UI/Figure';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Inline } from '../UI/Stack';
import { SwipeActions } from '../UI/SwipeActions';

export function getVehicleDeletionText(t: TFunction, { name }: Vehicle): DeletionText {
  return {
    message: t('garage.vehicle.deleted'),
    question: {
      title: t('garage.vehicle.deleteTitle', { name }),
      message: t('garage.vehicle.deleteMessage'),
    },
  };
}

function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const dueDate = vehicle.registrationDue;
  const { attentionReason, isOverdue } = dueDate ? describeRegistration(environment, dueDate) : {};
  const dueText = dueDate ? t('garage.registration.due', { day: formatter.formatOnDay(dueDate) }) : undefined;
  return (
    <SwipeActions onDelete={() => deleteRecord(vehicle, getVehicleDeletionText(t, vehicle))}>
      <Row
        area="garage"
        title={vehicle.name}
        subtitle={attentionReason ?? dueText}
        subtitleTone={isOverdue ? 'danger' : undefined}
        hasChevron
        onPress={() => openRecord(vehicle)}
      />
    </SwipeActions>
  );
}

export function VehicleCard({ overview: { vehicle, mileage, economy } }: { overview: VehicleOverview }) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const params = { vehicleId: vehicle.id };
  return (
    <RowGroup>
      <VehicleRow vehicle={vehicle} />
      <View style={styles.body}>
        <Columns>
          {mileage !== null && (
            <Figure
              size="heading"
              label={t('garage.mileage')}
              value={formatDistance(environment, mileage, vehicle)}
            />
          )}
          {economy !== null && (
            <Figure
              size="heading"
              label={t('garage.economy.title')}
              value={formatEconomy(environment, economy, vehicle)}
            />
          )}
        </Columns>
        <Inline>
          <Button
            label={t('garage.fuelLog.addShort')}
            variant="muted"
            size="small"
            onPress={() => navigation.navigate('FuelLogForm', params)}
          />
          <Button
            label={t('garage.serviceLog.addShort')}
            variant="muted"
            size="small"
            onPress={() => navigation.navigate('ServiceLogForm', params)}
          />
        </Inline>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
