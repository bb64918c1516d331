// Outside src/platform, whose tests run under jest-expo: this one needs Node's real fetch and sockets.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpWeather } from '../src/platform/weather/httpWeather';

// Sydney, from 2027-01-13 00:00 at UTC+11.
const MIDNIGHT = 1_799_758_800;
const REPLY = {
  utc_offset_seconds: 39_600,
  current: {
    temperature_2m: 21.5,
    apparent_temperature: 22.1,
    weather_code: 2,
    is_day: 0,
    wind_speed_10m: 9,
  },
  hourly: {
    time: [MIDNIGHT, MIDNIGHT + 3600],
    temperature_2m: [21.4, null],
    weather_code: [2, null],
    is_day: [0, 0],
    precipitation_probability: [15, null],
    wind_speed_10m: [8.5, null],
  },
  daily: {
    time: [MIDNIGHT, MIDNIGHT + 86_400],
    weather_code: [61, null],
    temperature_2m_max: [27.3, null],
    temperature_2m_min: [19.8, null],
    precipitation_probability_max: [80, null],
    wind_speed_10m_max: [31, null],
  },
};

let server;

async function startServer(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpWeather(`http://127.0.0.1:${server.address().port}/v1/forecast`, timeoutMs);
}

const replyWith = (status, body, headers) => (_, response) => response.writeHead(status, headers).end(body);

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

test('sends one GET that carries only the rounded coordinates and fixed parameters', async () => {
  const requests = [];
  const weather = await startServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ method: request.method, pathname, parameters: Object.fromEntries(searchParams) });
    response.end(JSON.stringify(REPLY));
  });
  await weather.fetch(-33.86785, 151.20732);
  expect(requests).toEqual([
    {
      method: 'GET',
      pathname: '/v1/forecast',
      parameters: {
        latitude: '-33.9',
        longitude: '151.2',
        current: 'temperature_2m,apparent_temperature,weather_code,is_day,wind_speed_10m',
        hourly: 'temperature_2m,weather_code,is_day,precipitation_probability,wind_speed_10m',
        daily:
          'weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max,wind_speed_10m_max',
        forecast_hours: '24',
        forecast_days: '3',
        timezone: 'auto',
        timeformat: 'unixtime',
      },
    },
  ]);
});

test('reads the parallel arrays, with local dates and missing values', async () => {
  const weather = await startServer(replyWith(200, JSON.stringify(REPLY)));
  expect(await weather.fetch(-33.9, 151.2)).toEqual({
    utcOffsetSeconds: 39_600,
    current: { temperature: 21.5, apparentTemperature: 22.1, weatherCode: 2, isDay: false, wind: 9 },
    hourly: [
      {
        at: '2027-01-12T13:00:00.000Z',
        temperature: 21.4,
        weatherCode: 2,
        isDay: false,
        rainChance: 15,
        wind: 8.5,
      },
      {
        at: '2027-01-12T14:00:00.000Z',
        temperature: null,
        weatherCode: null,
        isDay: false,
        rainChance: null,
        wind: null,
      },
    ],
    daily: [
      { date: '2027-01-13', weatherCode: 61, tempHigh: 27.3, tempLow: 19.8, rainChance: 80, wind: 31 },
      { date: '2027-01-14', weatherCode: null, tempHigh: null, tempLow: null, rainChance: null, wind: null },
    ],
  });
});

test.each([
  [429, { 'Retry-After': '120' }, { reason: 'rateLimit', retryAfterMs: 120_000 }],
  [429, { 'Retry-After': 'soon' }, { reason: 'rateLimit', retryAfterMs: 0 }],
  [
    429,
    { 'Retry-After': 'Fri, 01 Jan 2100 00:00:00 GMT' },
    { reason: 'rateLimit', retryAfterMs: 86_400_000 },
  ],
  [503, {}, { reason: 'server', retryAfterMs: 0 }],
])('rejects status %i with headers %j', async (status, headers, expected) => {
  const weather = await startServer(replyWith(status, '{"error":true,"reason":"Unavailable"}', headers));
  await expect(weather.fetch(0, 0)).rejects.toMatchObject(expected);
});

test.each([
  ['a sign-in page', '<html>Hotel Wi-Fi</html>'],
  ['an empty object', '{}'],
  ['no hours', JSON.stringify({ ...REPLY, hourly: { ...REPLY.hourly, time: [] } })],
])('rejects %s as malformed', async (_, body) => {
  const weather = await startServer(replyWith(200, body));
  await expect(weather.fetch(0, 0)).rejects.toMatchObject({ reason: 'malformedReply' });
});

test.each([
  ['never answers', () => undefined],
  ['stalls in the body', (_, response) => response.write('{')],
])('times out when the server %s', async (_, handleRequest) => {
  const weather = await startServer(handleRequest, 50);
  await expect(weather.fetch(0, 0)).rejects.toMatchObject({ reason: 'timeout' });
});

test('reports a dropped connection as a network error', async () => {
  const weather = await startServer((request) => request.socket.destroy());
  await expect(weather.fetch(0, 0)).rejects.toMatchObject({ reason: 'network' });
});
