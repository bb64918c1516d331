import type { DevEnvironment } from './environment';
import { createFakeAssistant } from './fakeAssistant';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeCloud } from './fakeCloud';
import { createFakeContacts } from './fakeContacts';
import { createFakeDictation } from './fakeDictation';
import { createFakeFiles } from './fakeFiles';
import { createFakeHealth } from './fakeHealth';
import { createFakeLauncher } from './fakeLauncher';
import { createFakeLiveTimers } from './fakeLiveTimers';
import { createFakeLocation } from './fakeLocation';
import { createFakeLock } from './fakeLock';
import { createFakeMail } from './fakeMail';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermissions } from './fakePermissions';
import { createFakeQuotes } from './fakeQuotes';
import { createFakeSales } from './fakeSales';
import { createFakeVoice } from './fakeVoice';
import { createFakeWatch } from './fakeWatch';
import { createFakeWeather } from './fakeWeather';
import { createFakeWidgets } from './fakeWidgets';
import { createUnsupportedClassifier } from './unsupportedClassifier';

/** The stand-ins that the preview, the tests and the tools share. */
export function createFakeServices(environment: DevEnvironment) {
  return {
    appVersion: '1.0.0',
    getNow: environment.getNow,
    permissions: createFakePermissions(environment),
    calendar: createFakeCalendar(environment),
    health: createFakeHealth(environment),
    mail: createFakeMail(environment),
    weather: createFakeWeather(environment),
    location: createFakeLocation(environment),
    notifications: createFakeNotifications(environment),
    classifier: createUnsupportedClassifier(),
    dictation: createFakeDictation(environment),
    assistant: createFakeAssistant(environment),
    cloud: createFakeCloud(environment),
    lock: createFakeLock(environment),
    files: createFakeFiles(environment),
    quotes: createFakeQuotes(environment),
    sales: createFakeSales(environment),
    contacts: createFakeContacts(environment),
    widgets: createFakeWidgets(environment),
    liveTimers: createFakeLiveTimers(environment),
    voice: createFakeVoice(environment),
    launcher: createFakeLauncher(environment),
    watch: createFakeWatch(environment),
  };
}
