import { buildFakeForecast } from '../../../../dev/fakeWeather';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { toDate } from '../../dates/localDate';
import { advanceSnapshot, getLocationTime } from './forecast';
import { describeOutlook, formatMetricValue, formatTemperature } from './formatWeather';
import {
  describeAlert,
  describeRule,
  isRuleTriggered,
  saveWeatherRule,
  toDisplayRule,
  toStoredRule,
} from './rules';

function buildSnapshot(date, time) {
  const now = toDate(date, time);
  return {
    ...buildFakeForecast(now),
    lat: 40.4,
    lon: -3.7,
    cityName: 'Madrid',
    fetchedAt: now.toISOString(),
  };
}

const createContext = async (region) => (await createTestRuntime({ region })).context;

afterEach(() => setTimeZone('America/New_York'));

describe('a cached forecast', () => {
  test.each([
    ['America/New_York', '2027-03-13', '2027-03-14', ['00:00', '01:00', '03:00']],
    ['Europe/Madrid', '2027-03-27', '2027-03-28', ['00:00', '01:00', '03:00']],
    ['Australia/Sydney', '2027-04-03', '2027-04-04', ['00:00', '01:00', '02:00', '02:00']],
  ])('labels its hours across a daylight-saving change in %s', (timeZone, fetchDate, nextDate, expected) => {
    setTimeZone(timeZone);
    const snapshot = advanceSnapshot(buildSnapshot(fetchDate, '22:00'), toDate(nextDate, '00:10'));
    const times = snapshot.hourly.slice(0, expected.length).map((hour) => getLocationTime(snapshot, hour));
    expect(times).toEqual(expected);
  });

  test('shows the hours of a distant city on that city’s clock', () => {
    const snapshot = { ...buildSnapshot('2027-01-12', '10:00'), utcOffsetSeconds: 3600 };
    expect(getLocationTime(snapshot, snapshot.hourly[0])).toBe('16:00');
  });

  test('replaces old observed conditions with the forecast for this hour', () => {
    const { current } = advanceSnapshot(buildSnapshot('2027-01-12', '09:00'), toDate('2027-01-12', '15:30'));
    expect(current).toMatchObject({ temperature: 17, weatherCode: 63, apparentTemperature: null });
  });

  test('has no current temperature once its hours have passed', () => {
    const { current } = advanceSnapshot(buildSnapshot('2027-01-12', '09:00'), toDate('2027-01-13', '10:00'));
    expect(current.temperature).toBeNull();
  });
});

describe('formatting', () => {
  test.each([
    ['IE', 18.4, '18°'],
    ['US', 18.4, '65°'],
    ['IE', -0.3, '0°'],
    ['IE', null, '–'],
  ])('in %s shows %s °C as %s', async (region, celsius, expected) => {
    expect(formatTemperature(await createContext(region), celsius)).toBe(expected);
  });

  test('shows wind in miles per hour with imperial units', async () => {
    expect(formatMetricValue(await createContext('US'), 'wind', 40)).toBe('25\u00a0mph');
  });

  test.each([
    ['09:00', 'Rain from 14:00'],
    ['15:00', 'Rain until 18:00'],
    ['19:00', 'Partly cloudy'],
  ])('describes the outlook at %s', async (time, expected) => {
    expect(describeOutlook(await createContext('IE'), buildSnapshot('2027-01-12', time))).toBe(expected);
  });
});

describe('rules', () => {
  test.each([
    ['>', 61, true],
    ['>', 60, false],
    ['<', 59, true],
    ['<', 60, false],
    ['<', null, false],
  ])('"rainChance %s 60" with a forecast of %s is %s', (op, rainChance, expected) => {
    expect(isRuleTriggered({ metric: 'rainChance', op, value: 60 }, { rainChance })).toBe(expected);
  });

  test('keeps its meaning when the units change', async () => {
    const rule = toStoredRule({ metric: 'tempHigh', op: '>', value: 86 }, 'imperial');
    expect(describeRule(await createContext('IE'), rule)).toBe('High above 30\u00a0°C');
  });

  test('keeps its exact threshold when saved unedited in other units', () => {
    const rule = { metric: 'wind', op: '>', value: 40 };
    expect(toStoredRule(toDisplayRule(rule, 'imperial'), 'imperial', rule).value).toBe(40);
  });

  test('shows a decimal when the forecast would round to the threshold', async () => {
    const alert = describeAlert(
      await createContext('IE'),
      { metric: 'tempHigh', op: '>', value: 30 },
      { tempHigh: 30.2 },
    );
    expect(alert.title).toBe('High of 30.2\u00a0°C');
  });

  test('refuses a chance of rain above 100%', async () => {
    const context = await createContext('IE');
    expect(() => saveWeatherRule(context, 'rule', { metric: 'rainChance', op: '>', value: 140 })).toThrow(
      expect.objectContaining({ field: 'value', userMessage: 'Enter a value between 0% and 100%.' }),
    );
  });
});
