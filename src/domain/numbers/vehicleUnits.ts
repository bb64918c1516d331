const KILOMETRES_PER_UNIT = { km: 1, mi: 1.609344 };
const LITRES_PER_UNIT = { L: 1, gal: 3.785411784 };
const VOLUME_DIGITS = 3;

interface VehicleUnits {
  distanceUnit: keyof typeof KILOMETRES_PER_UNIT;
  volumeUnit: keyof typeof LITRES_PER_UNIT;
}

interface FillUp {
  odometer: number;
  volume: number;
}

/** The figures of `fillUp` in `units`, rounded as an odometer and a pump show them. */
export function convertFillUp(fillUp: FillUp & VehicleUnits, units: VehicleUnits): FillUp {
  const distanceFactor = KILOMETRES_PER_UNIT[fillUp.distanceUnit] / KILOMETRES_PER_UNIT[units.distanceUnit];
  const volumeFactor = LITRES_PER_UNIT[fillUp.volumeUnit] / LITRES_PER_UNIT[units.volumeUnit];
  return {
    odometer: Math.round(fillUp.odometer * distanceFactor),
    volume: Number((fillUp.volume * volumeFactor).toFixed(VOLUME_DIGITS)),
  };
}
