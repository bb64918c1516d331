import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { createRecord, LONG_NAME } from './longNames';

const vehicleId = getSampleId('vehicle', 'civic');

defineScreenshots('garage', {
  card: { path: '', prepare: (page) => page.getByTestId('card-garage').scrollIntoViewIfNeeded() },
  list: { path: 'area/garage' },
  empty: { path: 'area/garage', scenario: 'empty' },
  detail: { path: `record/vehicle/${vehicleId}`, height: 1400 },
  detailWithoutFuel: { path: `record/vehicle/${getSampleId('vehicle', 'vespa')}` },
  vehicleForm: { path: 'form/vehicle' },
  serviceForm: { path: 'form/serviceLog' },
  fuelFormError: {
    path: `form/fuelLog?vehicleId=${vehicleId}&volume=38.4&cost=61.05&odometer=49000`,
    prepare: (page, t) => clickButton(page, t('common.save')),
  },
  fuelFormWithoutVehicle: { path: 'form/fuelLog', scenario: 'empty' },
  vehicleFormError: { path: 'form/vehicle', prepare: (page, t) => clickButton(page, t('common.save')) },
  fuelForm: { path: 'form/fuelLog?volume=42&cost=78.4&currency=CHF' },
  fuelEditForm: { path: `form/fuelLog?id=${getSampleId('fuelLog', '49880')}`, height: 1200 },
  mileageForm: { path: `form/mileageLog?vehicleId=${vehicleId}` },
  longNames: {
    path: 'area/garage',
    scenario: 'empty',
    prepare: createRecord('garage.vehicle.add', { 'fields.name': LONG_NAME, 'garage.odometer': '1234567' }),
  },
});
