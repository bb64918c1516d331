import type { TFunction } from 'i18next';

import type { Appointment, Medication } from '../../domain/areas/health/commands';
import type { DeletionText } from '../../hooks/useDeleteRecord';

export function describeDeletion({ collection, name }: Medication | Appointment, t: TFunction): DeletionText {
  if (collection === 'appointment') return { message: t('health.appointments.deleted') };
  return {
    message: t('health.medications.deleted'),
    question: {
      title: t('health.medications.deleteTitle', { name }),
      message: t('health.medications.deleteMessage'),
    },
  };
}
