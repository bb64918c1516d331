import { findNearestCity, listLargestCities, loadCityList, searchCities } from './cities';

const cityList = loadCityList();

test.each([
  ['London', 'London', 'Londres'],
  ['londres', 'London', 'Londres'],
  ['Nueva York', 'New York', 'Nueva York'],
  ['seville', 'Seville', 'Sevilla'],
  ['  MÚNICH ', 'Munich', 'Múnich'],
  ['malaga', 'Málaga', 'Málaga'],
  ['Bombay', 'Mumbai', 'Mumbai'],
])('finds "%s" first', (query, en, es) => {
  expect(searchCities(cityList, query)[0].names).toEqual({ en, es });
});

test('tells cities of the same name apart by region', () => {
  expect(searchCities(cityList, 'Portland').slice(0, 2)).toMatchObject([
    { regionNames: { en: 'OR, United States', es: 'OR, Estados Unidos' } },
    { regionNames: { en: 'ME, United States' } },
  ]);
});

test.each(['zzzzz', '.*', '"a" OR ('])('finds nothing for "%s"', (query) => {
  expect(searchCities(cityList, query)).toEqual([]);
});

test('limits the results of a short query', () => {
  expect(searchCities(cityList, 's')).toHaveLength(20);
});

test.each([
  ['CA', 'Toronto'],
  ['US', 'New York'],
])('suggests the largest city of %s first', (countryCode, name) => {
  expect(listLargestCities(cityList, countryCode)[0].names.en).toBe(name);
});

test('names a position after the largest of the nearest cities', () => {
  expect(findNearestCity(cityList, { lat: 40.4, lon: -3.7 }).names.en).toBe('Madrid');
});

test('names no city for a position at sea', () => {
  expect(findNearestCity(cityList, { lat: 35, lon: -40 })).toBeNull();
});
