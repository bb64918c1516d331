import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listPatientChoices } from '../../domain/areas/health/patients';
import { useDataQuery } from '../../hooks/useDataQuery';
import { ChoiceField } from '../Form/ChoiceFields';
import type { FieldProps } from '../Form/FieldFrame';

/** Holds a person's ID, or null for the owner. It is hidden while there is nobody else to choose. */
export function PatientField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  const [initialId] = useState<string | null>(useWatch(props) ?? null);
  const { data: choices = [] } = useDataQuery(['health', 'patientChoices', initialId], (context) =>
    listPatientChoices(context, initialId),
  );
  if (choices.length === 0) return null;
  return (
    <ChoiceField
      {...props}
      label={t('health.patient')}
      variant="picker"
      options={[null, ...choices.map(({ personId }) => personId)]}
      getLabel={(id) =>
        choices.find(({ personId }) => personId === id)?.patientName ?? t('health.patientSelf')
      }
    />
  );
}
