import { roundCoordinates } from '../../domain/areas/weather/forecast';
import { ForecastError, type WeatherSource } from '../../services/weather/weatherSource';
import { FORECAST_PARAMETERS, parseForecastReply } from './forecastReply';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60_000;
const TOO_MANY_REQUESTS = 429;

/** The header holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  if (header === null) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

/** The timeout covers the body as well as the headers. */
async function sendRequest(url: string, timeoutMs: number) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    return { response, body: await response.text() };
  } catch (error) {
    throw controller.signal.aborted
      ? new ForecastError('timeout', `The forecast request exceeded timeoutMs (${timeoutMs})`)
      : new ForecastError('network', `The forecast request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** `forecastUrl` is an endpoint in Open-Meteo's format. */
export function createHttpWeather(forecastUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): WeatherSource {
  return {
    async fetch(lat, lon) {
      const coordinates = roundCoordinates({ lat, lon });
      const url = new URL(forecastUrl);
      const parameters = { latitude: coordinates.lat, longitude: coordinates.lon, ...FORECAST_PARAMETERS };
      Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, String(value)));

      const { response, body } = await sendRequest(url.toString(), timeoutMs);
      if (!response.ok) {
        throw new ForecastError(
          response.status === TOO_MANY_REQUESTS ? 'rateLimit' : 'server',
          `The forecast endpoint returned status ${response.status}`,
          parseRetryAfterMs(response.headers.get('Retry-After')),
        );
      }
      try {
        return parseForecastReply(body);
      } catch (error) {
        throw new ForecastError('malformedReply', `The forecast reply is malformed: ${String(error)}`);
      }
    },
  };
}
