import { saveDelivery } from '../areas/deliveries/commands';
import { saveVehicle, saveVehicleLog } from '../areas/garage/commands';
import { saveBill } from '../areas/money/billCommands';
import { logInteraction, savePerson } from '../areas/people/commands';
import { saveTask } from '../areas/tasks/commands';
import { startNewTimer } from '../areas/timers/commands';
import { saveTrip, saveTripItem } from '../areas/travel/commands';
import type { CommandContext } from '../context';
import { toDate } from '../dates/localDate';
import { CommandError } from '../errors';
import { toMinorUnits } from '../numbers/money';
import { convertFillUp } from '../numbers/vehicleUnits';
import { putRecord, type RecordChange } from '../records/changes';
import type { CaptureEntry, EntryOf } from './captureEntry';

export const REQUIRED_FIELDS = [
  'amount',
  'volume',
  'odometer',
  'minutes',
  'name',
  'item',
  'destination',
] as const;
type RequiredField = (typeof REQUIRED_FIELDS)[number];

function requireValue<Value extends string | number>(
  { t }: CommandContext,
  field: RequiredField,
  value: Value | null,
): Value {
  if (typeof value === 'number' ? value > 0 : value?.trim()) return value as Value;
  throw new CommandError(`${field} (${value}) must be a positive number or a non-empty string`, {
    userMessage: t(`capture.errors.missing.${field}`),
    field,
  });
}

/** Adds to an existing person without losing anything: a second phone number goes to the notes. */
async function savePersonEntry(context: CommandContext, entry: EntryOf<'person'>): Promise<RecordChange[]> {
  const { birthday, phone, notes } = entry;
  const person = entry.personId === null ? null : await context.reader.getRecord('person', entry.personId);
  if (!person) {
    return savePerson(context, context.createId(), {
      name: requireValue(context, 'name', entry.name),
      birthday,
      phone,
      notes,
    });
  }
  const extraPhone = person.phone && person.phone !== phone && !notes.includes(phone) ? phone : '';
  return savePerson(context, person.id, {
    ...person,
    birthday: birthday
      ? { ...birthday, year: birthday.year ?? person.birthday?.year ?? null }
      : person.birthday,
    phone: person.phone || phone,
    notes: [person.notes, notes, extraPhone].filter(Boolean).join('\n'),
  });
}

async function saveInteractionEntry(
  context: CommandContext,
  entry: EntryOf<'interaction'>,
): Promise<RecordChange[]> {
  const personId = entry.personId ?? context.createId();
  const at = (entry.date === context.today ? context.now : toDate(entry.date, '12:00')).toISOString();
  const fields = { personId, type: entry.type, note: entry.note, at };
  if (entry.personId !== null) return logInteraction(context, context.createId(), fields);
  // `logInteraction` reads the person, who is not stored until this commit.
  assertNotInFuture(context, entry.date);
  return [
    ...savePerson(context, personId, { name: requireValue(context, 'name', entry.name), isFamily: true }),
    putRecord('interaction', context.createId(), fields),
  ];
}

function assertNotInFuture({ today, t }: CommandContext, date: string): void {
  if (date <= today) return;
  throw new CommandError(`date (${date}) must not be after today (${today})`, {
    userMessage: t('capture.errors.futureDate'),
    field: 'date',
  });
}

async function saveFuelEntry(context: CommandContext, entry: EntryOf<'fuel'>): Promise<RecordChange[]> {
  const { date, currency } = entry;
  const vehicle =
    entry.vehicleId === null ? null : await context.reader.getRecord('vehicle', entry.vehicleId);
  const { volumeUnit, distanceUnit } = vehicle ?? entry;
  const volume = requireValue(context, 'volume', entry.volume);
  const amount = requireValue(context, 'amount', entry.amount);
  const odometer = requireValue(context, 'odometer', entry.odometer);
  const fields = {
    ...convertFillUp({ ...entry, volume, odometer }, { volumeUnit, distanceUnit }),
    vehicleId: vehicle?.id ?? context.createId(),
    date,
    costMinor: toMinorUnits(amount, currency),
    currency,
  };
  if (vehicle) return saveVehicleLog(context, 'fuelLog', context.createId(), fields);
  // A vehicle that is created in this commit has no readings to check against.
  assertNotInFuture(context, date);
  return [
    ...saveVehicle(context, fields.vehicleId, {
      name: context.t('capture.defaultVehicleName'),
      volumeUnit,
      distanceUnit,
    }),
    putRecord('fuelLog', context.createId(), fields),
  ];
}

/** Saves `entry` through the command of its area. The last change is the entry's own record. */
export async function saveEntry(context: CommandContext, entry: CaptureEntry): Promise<RecordChange[]> {
  const { createId } = context;
  switch (entry.target) {
    case 'task': {
      const { title, notes, date, time, repeat, personId } = entry;
      return saveTask(context, createId(), { title, notes, dueDate: date, dueTime: time, repeat, personId });
    }
    case 'note':
    case 'idea':
    case 'quote':
      return [
        putRecord('note', createId(), {
          kind: entry.target,
          title: entry.title,
          body: entry.body,
          tags: entry.tags,
        }),
      ];
    case 'person':
      return savePersonEntry(context, entry);
    case 'interaction':
      return saveInteractionEntry(context, entry);
    case 'fuel':
      return saveFuelEntry(context, entry);
    case 'bill':
      return saveBill(context, createId(), {
        name: requireValue(context, 'name', entry.name),
        amountMinor: toMinorUnits(requireValue(context, 'amount', entry.amount), entry.currency),
        currency: entry.currency,
        dueDate: entry.date,
        repeat: entry.repeat,
      });
    case 'timer':
      return startNewTimer(context, {
        label: entry.label,
        durationSec: Math.round(requireValue(context, 'minutes', entry.minutes) * 60),
      });
    case 'packing':
      return saveTripItem(context, createId(), {
        tripId: entry.tripId,
        list: 'packing',
        text: requireValue(context, 'item', entry.item),
      });
    case 'trip': {
      const name = requireValue(context, 'destination', entry.destination);
      return saveTrip(context, createId(), {
        name,
        destination: name,
        startDate: entry.startDate,
        endDate: entry.endDate,
      });
    }
    case 'delivery':
      return saveDelivery(context, createId(), {
        label: requireValue(context, 'name', entry.label),
        carrier: entry.carrier,
        expectedDate: entry.date,
      });
  }
}
