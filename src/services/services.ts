import type { Region } from '../domain/settings';
import type { SqlDatabase } from '../storage/sqlDatabase';
import type { Assistant } from './ask/assistant';
import type { FileService } from './backup/fileService';
import type { CalendarSource } from './calendar/calendarSource';
import type { Classifier } from './capture/classifier';
import type { Dictation } from './capture/dictation';
import type { AppLifecycle, DateTimePickerView, Haptics, KeyValueStore, Links } from './device';
import type { HealthSource } from './health/healthSource';
import type { LockService } from './lock/lockService';
import type { MailSource } from './mail/mailSource';
import type { QuoteSource } from './money/quoteSource';
import type { SalesSource } from './money/salesSource';
import type { NotificationService } from './notifications/notificationService';
import type { PermissionService } from './permissionService';
import type { CloudService } from './sync/cloudService';
import type { LocationSource } from './weather/locationSource';
import type { WeatherSource } from './weather/weatherSource';

/** Everything outside the app. `index.ts` hands in the real adapters; the dev entry and tests hand in fakes. */
export interface Services {
  appVersion: string;
  getNow(): Date;
  getRegion(): Region;
  createId(): string;
  openDatabase(): Promise<SqlDatabase>;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  links: Links;
  haptics: Haptics;
  DateTimePicker: DateTimePickerView;
  permissions: PermissionService;
  calendar: CalendarSource;
  health: HealthSource;
  mail: MailSource;
  weather: WeatherSource;
  location: LocationSource;
  notifications: NotificationService;
  classifier: Classifier;
  dictation: Dictation;
  assistant: Assistant;
  cloud: CloudService;
  lock: LockService;
  files: FileService;
  /** Absent in production: prices and sales are entered or imported by hand. */
  quotes?: QuoteSource;
  sales?: SalesSource;
}
