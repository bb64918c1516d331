import { sumBy } from '../../../utils/collections';
import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import {
  addDays,
  addMonths,
  getMonthRange,
  getMonthStart,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../../dates/localDate';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import { calculateEconomy, listTankIntervals, type TankInterval } from './economy';
import { formatDistance, formatEconomy } from './format';
import { listVehicles, loadMileage, type Vehicle } from './logs';

const ATTENTION_DAY_COUNT = 14;
const RECENT_FILL_COUNT = 12;
const COST_MONTH_COUNT = 6;

export interface VehicleOverview {
  vehicle: Vehicle;
  mileage: number | null;
  /** Over the most recent fills. */
  economy: number | null;
  intervals: TankInterval[];
}

export interface MonthlyCosts {
  currency: string;
  /** Oldest first, from the first month with a cost up to the current month. */
  months: { monthStart: LocalDate; amountMinor: number }[];
}

export async function loadVehicleOverview(context: QueryContext, vehicle: Vehicle): Promise<VehicleOverview> {
  const [mileage, recentFills] = await Promise.all([
    loadMileage(context, vehicle.id),
    context.reader.listRecords('fuelLog', { parentId: vehicle.id, order: 'desc', limit: RECENT_FILL_COUNT }),
  ]);
  const intervals = listTankIntervals(recentFills.reverse());
  return { vehicle, mileage, intervals, economy: calculateEconomy(intervals, vehicle) };
}

export async function listVehicleOverviews(context: QueryContext, page: Page): Promise<VehicleOverview[]> {
  const vehicles = await listVehicles(context, page);
  return Promise.all(vehicles.map((vehicle) => loadVehicleOverview(context, vehicle)));
}

/** The vehicle that was refuelled last, or else the first by name. */
export async function findMainVehicle(context: QueryContext): Promise<Vehicle | null> {
  const vehicles = await listVehicles(context);
  const [lastFill] = await context.reader.listRecords('fuelLog', { order: 'desc', limit: 1 });
  return vehicles.find(({ id }) => id === lastFill?.vehicleId) ?? vehicles[0] ?? null;
}

/** The vehicles that a log can be for: the one with `vehicleId`, or else all with the main one first. */
export async function listVehicleChoices(
  context: QueryContext,
  vehicleId: string | undefined,
): Promise<Vehicle[]> {
  const [vehicles, mainVehicle] = await Promise.all([listVehicles(context), findMainVehicle(context)]);
  const requestedVehicle = vehicles.find(({ id }) => id === vehicleId);
  if (requestedVehicle) return [requestedVehicle];
  return mainVehicle ? [mainVehicle, ...vehicles.filter(({ id }) => id !== mainVehicle.id)] : [];
}

export async function loadGarageCard(context: QueryContext): Promise<VehicleOverview | null> {
  const vehicle = await findMainVehicle(context);
  return vehicle && loadVehicleOverview(context, vehicle);
}

/** Fuel and services over the last six months, once for each currency. */
async function listMonthlyCosts({ reader, today }: QueryContext, vehicleId: string): Promise<MonthlyCosts[]> {
  const monthStarts = Array.from({ length: COST_MONTH_COUNT }, (_, index) =>
    addMonths(getMonthStart(today), index + 1 - COST_MONTH_COUNT),
  );
  const filter = { parentId: vehicleId, from: monthStarts[0], to: today };
  const logs = (
    await Promise.all([reader.listRecords('fuelLog', filter), reader.listRecords('serviceLog', filter)])
  ).flat();
  return [...new Set(logs.map((log) => log.currency))].map((currency) => {
    const currencyLogs = logs.filter((log) => log.currency === currency);
    const months = monthStarts
      .filter((monthStart) => currencyLogs.some(({ date }) => getMonthStart(date) <= monthStart))
      .map((monthStart) => {
        const month = getMonthRange(monthStart);
        const monthLogs = currencyLogs.filter(({ date }) => isInRange(date, month));
        return { monthStart, amountMinor: sumBy(monthLogs, (log) => log.costMinor) };
      });
    return { currency, months };
  });
}

export async function loadVehicleDetail(context: QueryContext, vehicle: Vehicle) {
  const [overview, monthlyCosts] = await Promise.all([
    loadVehicleOverview(context, vehicle),
    listMonthlyCosts(context, vehicle.id),
  ]);
  return { overview, monthlyCosts };
}

/** Sets `attentionReason` from 14 days before the registration is due until it is renewed. */
export function describeRegistration(
  { t, formatter, today }: Pick<QueryContext, 't' | 'formatter' | 'today'>,
  dueDate: LocalDate,
): Pick<AgendaItem, 'attentionReason' | 'isOverdue'> {
  if (dueDate > addDays(today, ATTENTION_DAY_COUNT)) return {};
  if (dueDate >= today) {
    return { attentionReason: t('garage.registration.due', { day: formatter.formatOnDay(dueDate) }) };
  }
  return {
    attentionReason: t('garage.registration.overdue', { day: formatter.formatDayInline(dueDate) }),
    isOverdue: true,
  };
}

function listRegistrationItems(context: QueryContext, vehicle: Vehicle, range: DateRange): AgendaItem[] {
  const date = vehicle.registrationDue;
  if (date === null) return [];
  const attention = describeRegistration(context, date);
  const isListed = isInRange(date, range) || (attention.attentionReason && isInRange(context.today, range));
  if (!isListed) return [];
  return [
    {
      key: `registration:${vehicle.id}:${date}`,
      kind: 'registration',
      area: 'garage',
      destination: getRecordDestination(vehicle),
      title: context.t('garage.registration.title', { name: vehicle.name }),
      subtitle: '',
      date,
      time: null,
      ...attention,
    },
  ];
}

export const garageQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    return (await listVehicles(context)).flatMap((vehicle) => listRegistrationItems(context, vehicle, range));
  },
  async getSummary(context) {
    const overview = await loadGarageCard(context);
    if (!overview) return null;
    const { vehicle, economy, mileage } = overview;
    if (economy !== null) return formatEconomy(context, economy, vehicle);
    return mileage === null ? vehicle.name : formatDistance(context, mileage, vehicle);
  },
};
