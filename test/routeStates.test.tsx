import { AREA_KEYS } from '../src/domain/areas/areaKeys';
import { screenRoutes, sheetRoutes } from '../src/navigation/routes';
import { TABS } from '../src/navigation/tabs';
import { DETAIL_COLLECTIONS, resolveLink } from './routeLinks';
import { ROUTE_STATES } from './routeStates';

const listedRoutes = Object.values(ROUTE_STATES).map(({ path }) => resolveLink(path));

function listMissingValues(expectedValues, getValue) {
  const listedValues = listedRoutes.map(getValue);
  return expectedValues.filter((value) => !listedValues.includes(value));
}

test('ROUTE_STATES lists the first screen of every tab', () => {
  const tabNames = TABS.map(({ name }) => name);
  expect(listMissingValues(tabNames, ({ name }) => `${name}Tab`)).toEqual([]);
});

test('ROUTE_STATES lists every registered screen and sheet', () => {
  const routeNames = [...screenRoutes, ...sheetRoutes].map(({ name }) => name);
  expect(listMissingValues(routeNames, ({ name }) => name)).toEqual([]);
});

test('ROUTE_STATES lists every area', () => {
  expect(listMissingValues(AREA_KEYS, ({ params }) => params?.area)).toEqual([]);
});

test('ROUTE_STATES lists every detail screen', () => {
  expect(listMissingValues(DETAIL_COLLECTIONS, ({ params }) => params?.collection)).toEqual([]);
});
