import type { Localizer } from '../../records/defineCollection';
import type { Vehicle } from './logs';

export function formatDistance({ formatter }: Localizer, distance: number, vehicle: Vehicle): string {
  return `${formatter.formatNumber(distance)}\u00a0${vehicle.distanceUnit}`;
}

export function formatVolume({ formatter }: Localizer, volume: number, vehicle: Vehicle): string {
  return `${formatter.formatNumber(volume, 2)}\u00a0${vehicle.volumeUnit}`;
}

/** "5.8 L/100 km" or "41 mpg". */
export function formatEconomy({ t, formatter }: Localizer, economy: number, vehicle: Vehicle): string {
  return t(`garage.economy.units.${vehicle.distanceUnit}.${vehicle.volumeUnit}`, {
    value: formatter.formatNumber(economy, 1),
  });
}
