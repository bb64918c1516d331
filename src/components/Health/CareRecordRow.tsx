import type { CareRecord } from '../../domain/areas/health/healthViews';
import { describeRecord } from '../../domain/records/collections';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { agendaIcons } from '../../theme/icons';
import { joinDetails } from '../../utils/text';
import { Row } from '../UI/Row';
import { SwipeActions } from '../UI/SwipeActions';
import { describeDeletion } from './describeDeletion';

export interface CareRecordRowProps {
  record: CareRecord;
  /** For a list that is not grouped by person. */
  isPatientShown?: boolean;
}

/** A medication with today's progress, or an appointment. Swipe left deletes it. */
export function CareRecordRow({ record, isPatientShown }: CareRecordRowProps) {
  const environment = useEnvironment();
  const { t } = environment;
  const openRecord = useOpenRecord();
  const deleteRecord = useDeleteRecord();
  const isMedication = record.collection === 'medication';
  const progress =
    isMedication && record.doseTimes.length > 0
      ? t('health.doses.progress', { takenCount: record.takenCount, doseCount: record.doseTimes.length })
      : undefined;
  return (
    <SwipeActions onDelete={() => deleteRecord(record, describeDeletion(record, t))}>
      <Row
        area="health"
        icon={isMedication ? agendaIcons.dose : agendaIcons.appointment}
        title={record.name}
        subtitle={joinDetails(
          isPatientShown && record.patientName,
          describeRecord(record, environment)?.subtitle,
        )}
        detail={progress}
        onPress={() => openRecord(record)}
      />
    </SwipeActions>
  );
}
