import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../../services/services';
import { openDeviceDatabase } from '../database';
import { deviceLifecycle } from '../lifecycle';
import { getDeviceRegion } from '../region';
import { createDeviceCloud } from '../sync/deviceCloud';
import { createDeviceWeather } from '../weather/deviceWeather';
import { unavailableServices } from './unavailableServices';

/** On tvOS, expo-sqlite and AsyncStorage write to the caches directory, which the system can purge. */
export function createTvServices(): Services {
  return {
    ...unavailableServices,
    appVersion: Constants.expoConfig?.version ?? '',
    getNow: () => new Date(),
    getRegion: getDeviceRegion,
    createId: randomUUID,
    openDatabase: () => openDeviceDatabase('mirador.db'),
    keyValueStore: AsyncStorage,
    lifecycle: deviceLifecycle,
    weather: createDeviceWeather(),
    cloud: createDeviceCloud(),
  };
}
