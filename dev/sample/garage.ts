import { putRecord } from '../../src/domain/records/changes';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

const CIVIC_ID = getSampleId('vehicle', 'civic');
const LARGE_VEHICLE_COUNT = 4;

/** Days ago, odometer, litres, and whether the tank was filled. */
const CIVIC_FILLS = [
  [152, 43_690, 39.2, true],
  [135, 44_330, 39.1, true],
  [119, 44_990, 39.9, true],
  [102, 45_610, 37.8, true],
  [93, 45_980, 15, false],
  [83, 46_420, 32.4, true],
  [66, 47_100, 38.6, true],
  [50, 47_790, 39.7, true],
  [34, 48_500, 39.4, true],
  [19, 49_190, 38.9, true],
  [4, 49_880, 38.4, true],
] as const;

function getLargeVehicleId(index: number): string {
  return getSampleId('vehicle', `large${index % LARGE_VEHICLE_COUNT}`);
}

export const garageSample: AreaSample = {
  buildSample({ translate, getDate, settings: { currency } }) {
    const createReading = (ageDays: number, odometer: number) => ({
      vehicleId: CIVIC_ID,
      date: getDate(-ageDays),
      odometer,
    });
    const vespaId = getSampleId('vehicle', 'vespa');
    return [
      putRecord('vehicle', CIVIC_ID, {
        name: 'Civic',
        distanceUnit: 'km',
        volumeUnit: 'L',
        registrationDue: getDate(41),
      }),
      ...CIVIC_FILLS.map(([ageDays, odometer, volume, isFullTank]) =>
        putRecord('fuelLog', getSampleId('fuelLog', String(odometer)), {
          ...createReading(ageDays, odometer),
          volume,
          costMinor: Math.round(volume * 159),
          currency,
          isFullTank,
        }),
      ),
      putRecord('serviceLog', getSampleId('serviceLog', 'tyres'), {
        ...createReading(110, 45_300),
        description: translate('Two front tyres', 'Dos neumáticos delanteros'),
        costMinor: 18_600,
        currency,
      }),
      putRecord('serviceLog', getSampleId('serviceLog', 'oil'), {
        ...createReading(42, 48_150),
        description: translate('Oil change', 'Cambio de aceite'),
        costMinor: 8900,
        currency,
      }),
      putRecord('mileageLog', getSampleId('mileageLog', 'civic'), createReading(1, 50_000)),
      putRecord('vehicle', vespaId, { name: 'Vespa', distanceUnit: 'km', volumeUnit: 'L' }),
      putRecord('mileageLog', getSampleId('mileageLog', 'vespa'), {
        vehicleId: vespaId,
        date: getDate(-20),
        odometer: 8240,
      }),
    ];
  },

  buildActiveRecords: ({ createRandomText, getDate }) =>
    repeatTimes(LARGE_VEHICLE_COUNT, (index) =>
      putRecord('vehicle', getLargeVehicleId(index), {
        name: createRandomText(1),
        distanceUnit: 'km',
        volumeUnit: 'L',
        registrationDue: getDate(10 + index * 80),
      }),
    ),

  buildHistory: ({ createId, createRandomText, getDate, getRandomInteger, settings }, count) =>
    repeatTimes(count, (index) => {
      const weekCount = Math.floor(index / LARGE_VEHICLE_COUNT) + 1;
      const fields = {
        vehicleId: getLargeVehicleId(index),
        date: getDate(-7 * weekCount),
        odometer: (Math.ceil(count / LARGE_VEHICLE_COUNT) - weekCount) * 600,
        costMinor: getRandomInteger(4000, 9000),
        currency: settings.currency,
      };
      return weekCount % 15 === 0
        ? putRecord('serviceLog', createId(), { ...fields, description: createRandomText(3) })
        : putRecord('fuelLog', createId(), { ...fields, volume: getRandomInteger(32, 42) });
    }),
};
