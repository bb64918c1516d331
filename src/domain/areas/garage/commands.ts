import type { z } from 'zod';

import type { CommandContext } from '../../context';
import { assertNotFuture } from '../../dates/assertNotFuture';
import { addDays, addMonths } from '../../dates/localDate';
import { CommandError } from '../../errors';
import { deriveRecordId, patchRecord, putRecord, type RecordChange } from '../../records/changes';
import type { InputOf } from '../../records/collections';
import { formatDistance } from './format';
import { listLogsOfEachKind, type LogCollection, type Vehicle } from './logs';
import { findOdometerConflict, type OdometerConflict } from './odometer';
import type { vehicleInputSchema } from './schema';

type Reading = InputOf<'mileageLog'>;

/** Creates or edits a vehicle. An `odometer` becomes its first reading, dated today. */
export function saveVehicle(
  { today }: CommandContext,
  id: string,
  { odometer, ...fields }: z.input<typeof vehicleInputSchema>,
): RecordChange[] {
  const vehicle = putRecord('vehicle', id, fields);
  if (odometer === null || odometer === undefined) return [vehicle];
  const reading = { vehicleId: id, date: today, odometer };
  return [vehicle, putRecord('mileageLog', deriveRecordId('mileageLog', id), reading)];
}

export function renewRegistration({ id, registrationDue }: Vehicle): RecordChange[] {
  return [patchRecord('vehicle', id, { registrationDue: registrationDue && addMonths(registrationDue, 12) })];
}

function describeConflict(
  context: CommandContext,
  vehicle: Vehicle,
  reading: Reading,
  conflict: OdometerConflict,
) {
  const messageKey = reading.date === context.today ? 'belowMileage' : conflict.type;
  return context.t(`garage.errors.${messageKey}`, {
    name: vehicle.name,
    distance: formatDistance(context, conflict.limit.odometer, vehicle),
    day: context.formatter.formatOnDay(conflict.limit.date),
  });
}

/** The nearest logs on each side of `reading`, and those of its own day. */
async function listAdjacentLogs(context: CommandContext, id: string, { vehicleId, date }: Reading) {
  // Two of each kind, because one may be the log that is being edited.
  const filter = { parentId: vehicleId, limit: 2 };
  const logs = await Promise.all([
    listLogsOfEachKind(context, { ...filter, to: addDays(date, -1), order: 'desc' }),
    listLogsOfEachKind(context, { ...filter, from: date, to: date, order: 'desc' }),
    listLogsOfEachKind(context, { ...filter, from: addDays(date, 1) }),
  ]);
  return logs.flat().filter((log) => log.id !== id);
}

async function assertValidReading(
  context: CommandContext,
  collection: LogCollection,
  id: string,
  reading: Reading,
) {
  const { reader, today, t } = context;
  const vehicle = await reader.getRecord('vehicle', reading.vehicleId);
  if (!vehicle) {
    throw new CommandError(`vehicleId (${reading.vehicleId}) matches no vehicle`, {
      userMessage: t('garage.errors.vehicleMissing'),
    });
  }
  const previous = await reader.getRecord(collection, id);
  if (previous?.date === reading.date && previous.odometer === reading.odometer) return;
  assertNotFuture(reading.date, today, { field: 'date', userMessage: t('garage.errors.futureDate') });
  const conflict = findOdometerConflict(reading, await listAdjacentLogs(context, id, reading), {
    isCurrent: previous === null && reading.date === today,
  });
  if (!conflict) return;
  throw new CommandError(
    `odometer (${reading.odometer}) conflicts with ${conflict.limit.odometer} on ${conflict.limit.date}`,
    { field: 'odometer', userMessage: describeConflict(context, vehicle, reading, conflict) },
  );
}

/** Creates or edits a fuel log, a service log or a mileage update, under the odometer rule. */
export async function saveVehicleLog<Name extends LogCollection>(
  context: CommandContext,
  collection: Name,
  id: string,
  fields: InputOf<Name> & Reading,
): Promise<RecordChange[]> {
  await assertValidReading(context, collection, id, fields);
  return [putRecord(collection, id, fields)];
}
