import { z } from 'zod';

import { joinDetails, normalizeText } from '../../../utils/text';
import { createGeneralDocument, defineCollection, type Localizer } from '../../records/defineCollection';
import {
  amountMinorSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  makeOptional,
  titleSchema,
} from '../../records/fieldSchemas';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'gal'] as const;

const odometerSchema = z.int().min(0).max(9_999_999);

/** Mileage is not stored: it is the highest odometer reading among the vehicle's logs. */
const vehicleSchema = z.object({
  name: titleSchema,
  distanceUnit: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  registrationDue: makeOptional(localDateSchema),
});

/** A new vehicle can come with its first odometer reading. */
export const vehicleInputSchema = vehicleSchema.extend({ odometer: makeOptional(odometerSchema) });

export const mileageLogSchema = z.object({
  vehicleId: idSchema,
  date: localDateSchema,
  odometer: odometerSchema,
});

export const fuelLogSchema = mileageLogSchema.extend({
  /** In the vehicle's `volumeUnit`. */
  volume: z.number().positive().max(10_000),
  costMinor: amountMinorSchema,
  currency: currencySchema,
  isFullTank: z.boolean().default(true),
  /** An earlier fill was not logged, so the fuel used since the last full tank is unknown. */
  isAfterMissedFill: z.boolean().default(false),
});

export const serviceLogSchema = mileageLogSchema.extend({
  description: titleSchema,
  costMinor: amountMinorSchema,
  currency: currencySchema,
});

function getLogIndexValues({ date, odometer, vehicleId }: z.output<typeof mileageLogSchema>) {
  return { date, sortKey: String(odometer).padStart(7, '0'), parentId: vehicleId, isActive: false };
}

function describeExpense(
  { costMinor, currency, date }: z.output<typeof fuelLogSchema | typeof serviceLogSchema>,
  { formatter }: Localizer,
): string {
  return joinDetails(formatter.formatMoney({ amountMinor: costMinor, currency }), formatter.formatDay(date));
}

export const garageCollections = {
  vehicle: defineCollection({
    area: 'garage',
    schema: vehicleSchema,
    getIndexValues: (vehicle) => ({ sortKey: normalizeText(vehicle.name) }),
    getSearchDocument: (vehicle) => createGeneralDocument(vehicle.name),
    describe: (vehicle, { t, formatter }) => ({
      title: vehicle.name,
      subtitle: vehicle.registrationDue
        ? t('garage.registration.due', { day: formatter.formatOnDay(vehicle.registrationDue) })
        : '',
    }),
  }),
  mileageLog: defineCollection({
    area: 'garage',
    schema: mileageLogSchema,
    getIndexValues: getLogIndexValues,
    getSearchDocument: () => null,
    describe: (log, { t, formatter }) => ({
      title: t('garage.mileage'),
      subtitle: joinDetails(formatter.formatNumber(log.odometer), formatter.formatDay(log.date)),
    }),
  }),
  fuelLog: defineCollection({
    area: 'garage',
    schema: fuelLogSchema,
    getIndexValues: getLogIndexValues,
    getSearchDocument: () => null,
    describe: (log, localizer) => ({
      title: localizer.t('garage.fuel'),
      subtitle: describeExpense(log, localizer),
    }),
  }),
  serviceLog: defineCollection({
    area: 'garage',
    schema: serviceLogSchema,
    getIndexValues: getLogIndexValues,
    getSearchDocument: (log) => createGeneralDocument(log.description),
    describe: (log, localizer) => ({ title: log.description, subtitle: describeExpense(log, localizer) }),
  }),
};
