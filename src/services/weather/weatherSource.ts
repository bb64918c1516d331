import type { Forecast } from '../../domain/areas/weather/types';

export const FORECAST_FAILURE_REASONS = [
  'network',
  'timeout',
  'rateLimit',
  'server',
  'malformedReply',
] as const;
type ForecastFailureReason = (typeof FORECAST_FAILURE_REASONS)[number];

export class ForecastError extends Error {
  readonly reason: ForecastFailureReason;
  /** From the `Retry-After` header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(reason: ForecastFailureReason, message: string, retryAfterMs = 0) {
    super(message);
    this.name = 'ForecastError';
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

export interface WeatherSource {
  /** The app's only network request. Rejects with `ForecastError`. */
  fetch(lat: number, lon: number): Promise<Forecast>;
}
