import { HealthCard } from '../../../components/Health/HealthCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentFormSheet } from './AppointmentFormSheet';
import { DoseLogFormSheet } from './DoseLogFormSheet';
import { HealthScreen } from './HealthScreen';
import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationFormSheet } from './MedicationFormSheet';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` each form edits that record. The other parameters fill in a new one. */
      MedicationForm: { id?: string; name?: string; personId?: string } | undefined;
      AppointmentForm:
        { id?: string; name?: string; date?: string; time?: string; personId?: string } | undefined;
      DoseLogForm: { medicationId: string };
    }
  }
}

export const healthView: AreaView = {
  Card: HealthCard,
  cardWidth: 'full',
  Screen: HealthScreen,
  detailScreens: { medication: MedicationDetailScreen, appointment: AppointmentDetailScreen },
  routes: [
    defineSheet('MedicationForm', 'form/medication', MedicationFormSheet),
    defineSheet('AppointmentForm', 'form/appointment', AppointmentFormSheet),
    defineSheet('DoseLogForm', 'form/doseLog/:medicationId', DoseLogFormSheet),
  ],
};
