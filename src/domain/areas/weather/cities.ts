import { normalizeText } from '../../../utils/text';
import type { Language } from '../../settings';
import type { Coordinates } from './types';

export interface NamedLocation extends Coordinates {
  names: Record<Language, string>;
}

export interface City extends NamedLocation {
  /** The country, preceded by the state in the United States. */
  regionNames: Record<Language, string>;
}

/** Written by tools/cities/generateCities.mjs. */
export interface CityList {
  countryNames: Record<string, Record<Language, string>>;
  /**
   * Largest city first. Tab-separated: English name, Spanish name if different, country code, state,
   * latitude, longitude, and the normalized names, each after a `|`.
   */
  rows: string[];
}

const MAX_RESULT_COUNT = 20;
const SUGGESTION_COUNT = 6;
// About 50 km. A city farther away would misname the user's area.
const MAX_NAMING_DISTANCE_DEGREES = 0.45;

/** The list is evaluated on first use, so that it costs nothing at launch. */
export function loadCityList(): CityList {
  return require('./cities.generated.json');
}

function parseCity({ countryNames }: CityList, row: string): City {
  const [englishName = '', spanishName, countryCode = '', state, lat, lon] = row.split('\t');
  const getRegionName = (language: Language) =>
    [state, countryNames[countryCode]?.[language]].filter(Boolean).join(', ');
  return {
    names: { en: englishName, es: spanishName || englishName },
    regionNames: { en: getRegionName('en'), es: getRegionName('es') },
    lat: Number(lat),
    lon: Number(lon),
  };
}

function findRows(rows: readonly string[], pattern: string): string[] {
  const matches: string[] = [];
  for (const row of rows) {
    if (row.includes(pattern)) matches.push(row);
    if (matches.length === MAX_RESULT_COUNT) break;
  }
  return matches;
}

/** Cities with a name that starts with `query`: those displayed under that name first, then by size. */
export function searchCities(cityList: CityList, query: string): City[] {
  const prefix = normalizeText(query.trim());
  // The tab before the first `|` restricts a match to the city's own name.
  const rows = new Set([
    ...findRows(cityList.rows, `|${prefix}`),
    ...findRows(cityList.rows, `\t|${prefix}`),
  ]);
  const cities = [...rows].map((row) => parseCity(cityList, row));
  const isDisplayedMatch = ({ names }: City) =>
    Object.values(names).some((name) => normalizeText(name).startsWith(prefix));
  return [...cities.filter(isDisplayedMatch), ...cities.filter((city) => !isDisplayedMatch(city))].slice(
    0,
    MAX_RESULT_COUNT,
  );
}

export function listLargestCities(cityList: CityList, countryCode: string): City[] {
  // The empty state column tells a country from a state with the same code, such as CA or DE.
  const pattern = countryCode === 'US' ? '\tUS\t' : `\t${countryCode}\t\t`;
  return findRows(cityList.rows, pattern)
    .slice(0, SUGGESTION_COUNT)
    .map((row) => parseCity(cityList, row));
}

/** Of equally near cities, the largest. Null when none is within about 50 km. */
export function findNearestCity(cityList: CityList, { lat, lon }: Coordinates): City | null {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  let nearestRow: string | null = null;
  let nearestDistance = MAX_NAMING_DISTANCE_DEGREES;
  for (const row of cityList.rows) {
    const [, , , , cityLat, cityLon] = row.split('\t');
    const distance = Math.hypot(Number(cityLat) - lat, (Number(cityLon) - lon) * longitudeScale);
    if (distance < nearestDistance) {
      nearestRow = row;
      nearestDistance = distance;
    }
  }
  return nearestRow === null ? null : parseCity(cityList, nearestRow);
}
