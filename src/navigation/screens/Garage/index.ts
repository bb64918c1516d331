import { GarageCard } from '../../../components/Garage/GarageCard';
import { defineSheet, type AreaView } from '../../routeDefinition';
import { FuelLogFormSheet } from './FuelLogFormSheet';
import { GarageScreen } from './GarageScreen';
import { MileageLogFormSheet } from './MileageLogFormSheet';
import { ServiceLogFormSheet } from './ServiceLogFormSheet';
import { VehicleDetailScreen } from './VehicleDetailScreen';
import { VehicleFormSheet } from './VehicleFormSheet';
import type { LogParams } from './VehicleLogSheet';

/** `cost` is in major units. */
interface CostParams {
  cost?: string;
  currency?: string;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VehicleForm: { id?: string; name?: string } | undefined;
      FuelLogForm: (LogParams & CostParams & { volume?: string }) | undefined;
      ServiceLogForm: (LogParams & CostParams & { description?: string }) | undefined;
      MileageLogForm: LogParams | undefined;
    }
  }
}

export const garageView: AreaView = {
  Card: GarageCard,
  cardWidth: 'half',
  Screen: GarageScreen,
  detailScreens: { vehicle: VehicleDetailScreen },
  routes: [
    defineSheet('VehicleForm', 'form/vehicle', VehicleFormSheet),
    defineSheet('FuelLogForm', 'form/fuelLog', FuelLogFormSheet),
    defineSheet('ServiceLogForm', 'form/serviceLog', ServiceLogFormSheet),
    defineSheet('MileageLogForm', 'form/mileageLog', MileageLogFormSheet),
  ],
};
