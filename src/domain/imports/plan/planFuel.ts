import { groupBy } from '../../../utils/collections';
import type { Vehicle } from '../../areas/garage/logs';
import { fuelLogSchema, garageCollections } from '../../areas/garage/schema';
import { toMinorUnits } from '../../numbers/money';
import { convertFillUp } from '../../numbers/vehicleUnits';
import { deriveRecordId } from '../../records/changes';
import { RowError, type SkippedRow } from '../importErrors';
import { getNameKey } from '../importText';
import type { FuelEntry, ImportPlan, Numbered } from '../importTypes';
import { compareReadings, hasOdometerConflict, selectConsistentReadings } from './odometerOrder';
import { listAllRecords, planRecords, validateFields, type PlanContext } from './planRecords';

async function planVehicle(
  context: PlanContext,
  savedVehicles: Vehicle[],
  [firstEntry, ...otherEntries]: Numbered<FuelEntry>[],
): Promise<ImportPlan> {
  if (!firstEntry) return { newRecords: [], skippedRows: [] };
  const { vehicleName: title, distanceUnit, volumeUnit } = firstEntry;
  const nameKey = getNameKey(title);
  const derivedId = deriveRecordId('vehicle', 'import', nameKey);
  const savedVehicle =
    savedVehicles.find(({ id }) => id === derivedId) ??
    savedVehicles.find(({ name }) => getNameKey(name) === nameKey);
  const vehicleId = savedVehicle?.id ?? derivedId;
  const vehicle = savedVehicle ?? { name: title, distanceUnit, volumeUnit, registrationDue: null };
  const isValidVehicle = garageCollections.vehicle.schema.safeParse(vehicle).success;

  const filter = { parentId: vehicleId };
  const [fuelLogs, serviceLogs, mileageLogs] = await Promise.all([
    listAllRecords(context, 'fuelLog', filter),
    listAllRecords(context, 'serviceLog', filter),
    listAllRecords(context, 'mileageLog', filter),
  ]);
  const savedReadings = [...fuelLogs, ...serviceLogs, ...mileageLogs].sort(compareReadings);
  const savedFillUpOdometers = new Set(fuelLogs.map(({ odometer }) => odometer));
  const { currency } = context.settings;

  const entries = [firstEntry, ...otherEntries].sort(compareReadings);
  const { newRecords, skippedRows } = await planRecords(context, entries, (entry) => {
    if (!isValidVehicle) throw new RowError('outOfRange');
    const { date, isFullTank, isAfterMissedFill } = entry;
    const { odometer, volume } = convertFillUp(entry, vehicle);
    if (savedFillUpOdometers.has(odometer)) throw new RowError('duplicate', { title });
    const costMinor = toMinorUnits(entry.cost, currency);
    const input = { vehicleId, date, odometer, volume, costMinor, currency, isFullTank, isAfterMissedFill };
    const id = deriveRecordId('fuelLog', 'import', vehicleId, date, `${entry.odometer} ${entry.volume}`);
    return {
      title,
      record: { collection: 'fuelLog', id, vehicle, fields: validateFields(fuelLogSchema, input, title) },
    };
  });

  const validReadings = selectConsistentReadings(
    newRecords
      .map(({ fields }) => fields)
      .filter((log) => !hasOdometerConflict(log, savedReadings, context.today)),
  );
  const validLogs = newRecords.filter(({ fields }) => validReadings.has(fields));
  const conflicts = newRecords
    .filter(({ fields }) => !validReadings.has(fields))
    .map(({ rowNumber, fields }): SkippedRow => {
      const value = `${context.formatter.formatNumber(fields.odometer)} ${vehicle.distanceUnit}`;
      return { rowNumber, title, reason: 'odometerConflict', value };
    });
  const isNewVehicle = !savedVehicle && validLogs.length > 0;
  return {
    newRecords: isNewVehicle
      ? [{ collection: 'vehicle', id: vehicleId, fields: vehicle }, ...validLogs]
      : validLogs,
    skippedRows: [...skippedRows, ...conflicts],
  };
}

/** Fill-ups join the saved vehicle of the same name, in its units. One at a saved fill-up's odometer is a duplicate. */
export async function planFuel(context: PlanContext, entries: Numbered<FuelEntry>[]): Promise<ImportPlan> {
  const savedVehicles = await listAllRecords(context, 'vehicle');
  const groups = [...groupBy(entries, ({ vehicleName }) => getNameKey(vehicleName)).values()];
  const plans: ImportPlan[] = [];
  for (const [index, group] of groups.entries()) {
    const onProgress = (progress: number) => context.onProgress((index + progress) / groups.length);
    plans.push(await planVehicle({ ...context, onProgress }, savedVehicles, group));
  }
  return {
    newRecords: plans.flatMap(({ newRecords }) => newRecords),
    skippedRows: plans.flatMap(({ skippedRows }) => skippedRows),
  };
}
