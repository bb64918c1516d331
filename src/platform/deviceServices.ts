import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/services';
import { createDeviceAssistant } from './ask/deviceAssistant';
import { createDeviceFiles } from './backup/deviceFiles';
import { createDeviceCalendar } from './calendar/deviceCalendar';
import { createDeviceClassifier } from './capture/deviceClassifier';
import { createDeviceDictation } from './capture/deviceDictation';
import { createDeviceClock } from './clock';
import { openDeviceDatabase } from './database';
import { createDeviceHealth } from './health/deviceHealth';
import { createDeviceContacts } from './imports/deviceContacts';
import { deviceLifecycle } from './lifecycle';
import { createDeviceLock } from './lock/deviceLock';
import { createDeviceMail } from './mail/deviceMail';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createDeviceNotifications } from './notifications/deviceNotifications';
import { createDevicePermissions } from './permissions/devicePermissions';
import { getDeviceRegion } from './region';
import { createDeviceCloud } from './sync/deviceCloud';
import { deviceHaptics, deviceLinks } from './system';
import { createDeviceLiveTimers } from './timers/deviceLiveTimers';
import { createDeviceLauncher } from './voice/deviceLauncher';
import { createDeviceVoice } from './voice/deviceVoice';
import { createDeviceWatch } from './watch/deviceWatch';
import { createDeviceLocation } from './weather/deviceLocation';
import { createDeviceWeather } from './weather/deviceWeather';
import { createDeviceWidgets } from './widget/deviceWidgets';

export function createDeviceServices(): Services {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getNow: createDeviceClock(),
    getRegion: getDeviceRegion,
    createId: randomUUID,
    openDatabase: () => openDeviceDatabase('mirador.db'),
    keyValueStore: AsyncStorage,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    haptics: deviceHaptics,
    DateTimePicker: NativeDateTimePicker,
    permissions: createDevicePermissions(),
    calendar: createDeviceCalendar(),
    health: createDeviceHealth(),
    mail: createDeviceMail(),
    weather: createDeviceWeather(),
    location: createDeviceLocation(),
    notifications: createDeviceNotifications(),
    classifier: createDeviceClassifier(),
    dictation: createDeviceDictation(),
    assistant: createDeviceAssistant(),
    cloud: createDeviceCloud(),
    lock: createDeviceLock(),
    files: createDeviceFiles(deviceLifecycle),
    contacts: createDeviceContacts(),
    widgets: createDeviceWidgets(),
    liveTimers: createDeviceLiveTimers(),
    voice: createDeviceVoice(),
    launcher: createDeviceLauncher(),
    watch: createDeviceWatch(),
  };
}
