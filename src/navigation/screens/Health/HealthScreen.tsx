import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CareRecordRow } from '../../../components/Health/CareRecordRow';
import { HealthMetrics } from '../../../components/Health/HealthMetrics';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList, type ListSection } from '../../../components/UI/RecordList';
import { Row } from '../../../components/UI/Row';
import {
  listPastAppointments,
  loadCareRecords,
  type CareRecord,
} from '../../../domain/areas/health/healthViews';
import { useDataQuery, usePagedQuery } from '../../../hooks/useDataQuery';
import { useToday } from '../../../hooks/useEnvironment';

const OWN_SECTIONS = {
  medications: { collection: 'medication', formRoute: 'MedicationForm' },
  appointments: { collection: 'appointment', formRoute: 'AppointmentForm' },
} as const;

type OwnSection = keyof typeof OWN_SECTIONS;
/** A section's name stands for its empty state. */
type Entry = CareRecord | OwnSection;

export function HealthScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useDataQuery(['health', 'careRecords'], loadCareRecords);
  const pastQuery = usePagedQuery(['health', 'pastAppointments'], listPastAppointments);
  const openForm = (section: OwnSection) => navigation.navigate(OWN_SECTIONS[section].formRoute);

  function buildOwnSection(section: OwnSection, ownRecords: CareRecord[]): ListSection<Entry> {
    const records = ownRecords.filter(({ collection }) => collection === OWN_SECTIONS[section].collection);
    return {
      key: section,
      title: t(`health.${section}.title`),
      action: {
        label: t('common.add'),
        accessibilityLabel: t(`health.${section}.add`),
        onPress: () => openForm(section),
      },
      items: records.length > 0 ? records : [section],
    };
  }

  function renderEntry(entry: Entry) {
    if (typeof entry !== 'string') {
      return (
        <CareRecordRow
          record={entry}
          isPatientShown={entry.collection === 'appointment' && entry.date < today}
        />
      );
    }
    return (
      <Row
        area="health"
        icon="add"
        title={t('common.nothingYet')}
        subtitle={t(`health.${entry}.empty`)}
        onPress={() => openForm(entry)}
      />
    );
  }

  return (
    <Page title={t('areas.health')}>
      <QueryContent query={query}>
        {({ ownRecords, familyMembers }) => (
          <RecordList<Entry>
            header={<HealthMetrics />}
            sections={[
              buildOwnSection('medications', ownRecords),
              buildOwnSection('appointments', ownRecords),
              ...familyMembers.map(({ personId, name, records }) => ({
                key: personId,
                title: name,
                items: records,
              })),
              { key: 'past', title: t('health.appointments.past'), items: pastQuery.data ?? [] },
            ]}
            getKey={(entry) => (typeof entry === 'string' ? entry : entry.id)}
            renderItem={renderEntry}
            onEndReached={pastQuery.loadMore}
            onRefresh={() => queryClient.invalidateQueries({ queryKey: ['health'] })}
          />
        )}
      </QueryContent>
    </Page>
  );
}
