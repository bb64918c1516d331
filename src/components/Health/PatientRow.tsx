import { useTranslation } from 'react-i18next';

import { useDataQuery } from '../../hooks/useDataQuery';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { Row } from '../UI/Row';

/** The family member whom a record is for. It stays a family record after that person is deleted. */
export function PatientRow({ personId }: { personId: string }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { data: person } = useDataQuery(['health', 'patient', personId], ({ reader }) =>
    reader.getRecord('person', personId),
  );
  return (
    <Row
      area="people"
      icon="person-outline"
      title={person?.name ?? t('health.familyMember')}
      hasChevron={Boolean(person)}
      onPress={person ? () => openRecord(person) : undefined}
    />
  );
}
