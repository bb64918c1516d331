import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getVehicleDeletionText } from '../../../components/Garage/VehicleCard';
import { CostChart, EconomyChart } from '../../../components/Garage/VehicleCharts';
import { VehicleLogRow } from '../../../components/Garage/VehicleLogRow';
import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { RowAction } from '../../../components/Records/RowAction';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Columns } from '../../../components/UI/Columns';
import { Figure } from '../../../components/UI/Figure';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { renewRegistration } from '../../../domain/areas/garage/commands';
import { formatDistance } from '../../../domain/areas/garage/format';
import { listVehicleLogs, type Vehicle } from '../../../domain/areas/garage/logs';
import {
  describeRegistration,
  loadVehicleDetail,
  type VehicleOverview,
} from '../../../domain/areas/garage/queries';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useCollapsedList } from '../../../hooks/useCollapsedList';
import { useCommit } from '../../../hooks/useCommit';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import type { DetailProps } from '../../routeDefinition';

function MileageActions({ overview: { vehicle, mileage } }: { overview: VehicleOverview }) {
  const environment = useEnvironment();
  const { t } = environment;
  const navigation = useNavigation();
  const params = { vehicleId: vehicle.id };
  return (
    <>
      <Card style={styles.mileage}>
        <Figure
          size="display"
          label={t('garage.mileage')}
          value={mileage === null ? t('garage.noMileage') : formatDistance(environment, mileage, vehicle)}
        />
        <Button
          label={t('garage.mileageLog.addShort')}
          accessibilityLabel={t('garage.mileageLog.add')}
          variant="muted"
          size="small"
          onPress={() => navigation.navigate('MileageLogForm', params)}
        />
      </Card>
      <Columns>
        <Button
          label={t('garage.fuelLog.addShort')}
          onPress={() => navigation.navigate('FuelLogForm', params)}
        />
        <Button
          label={t('garage.serviceLog.addShort')}
          variant="outlined"
          onPress={() => navigation.navigate('ServiceLogForm', params)}
        />
      </Columns>
    </>
  );
}

function RegistrationRow({ vehicle, dueDate }: { vehicle: Vehicle; dueDate: LocalDate }) {
  const environment = useEnvironment();
  const { t, formatter } = environment;
  const commit = useCommit();
  const { isOverdue } = describeRegistration(environment, dueDate);
  return (
    <RowGroup>
      <Row
        area="garage"
        icon="document-text-outline"
        title={t('garage.registration.label')}
        subtitle={joinDetails(
          formatter.formatCalendarDate(dueDate),
          preventLineBreaks(formatter.formatDayDistance(dueDate)),
        )}
        subtitleTone={isOverdue ? 'danger' : undefined}
        trailingControl={
          <RowAction
            label={t('garage.registration.renew')}
            icon="refresh"
            accessibilityLabel={t('garage.registration.renew')}
            onPress={() => commit(renewRegistration(vehicle), t('garage.registration.renewed'))}
          />
        }
      />
    </RowGroup>
  );
}

export function VehicleDetailScreen({ record: vehicle }: DetailProps<'vehicle'>) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const detailQuery = useDataQuery(['garage', 'vehicle', vehicle], (context) =>
    loadVehicleDetail(context, vehicle),
  );
  const logsQuery = usePagedQuery(['garage', 'logs', vehicle.id], (context, page) =>
    listVehicleLogs(context, vehicle.id, page),
  );
  const { onEndReached, ...historySection } = useCollapsedList(logsQuery);

  return (
    <Page
      title={vehicle.name}
      actions={<EditButton onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })} />}
    >
      <QueryContent query={detailQuery}>
        {({ overview, monthlyCosts }) => (
          <QueryContent query={logsQuery}>
            {() => (
              <RecordList
                header={
                  <>
                    <MileageActions overview={overview} />
                    {vehicle.registrationDue && (
                      <RegistrationRow vehicle={vehicle} dueDate={vehicle.registrationDue} />
                    )}
                    <EconomyChart overview={overview} />
                    {monthlyCosts.map((costs) => (
                      <CostChart key={costs.currency} costs={costs} />
                    ))}
                  </>
                }
                sections={[{ key: 'history', title: t('garage.history'), ...historySection }]}
                getKey={(log) => log.id}
                renderItem={(log) => <VehicleLogRow log={log} vehicle={vehicle} />}
                footer={<DeleteButton record={vehicle} {...getVehicleDeletionText(t, vehicle)} />}
                onEndReached={onEndReached}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  mileage: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
