import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getSdkStatus,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { PermissionStatus } from '../../services/permissionService';
import type { PermissionAdapter } from '../permissions/permissionAdapter';
import { listGrantedTypes, READ_TYPES } from './healthConnect';

// Health Connect reports only what is granted, so this flag tells a denied permission from a skipped one.
const HAS_REQUESTED_KEY = 'healthConnect:hasRequested';

async function getStatus(): Promise<PermissionStatus> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  if ((await listGrantedTypes()).length > 0) return 'granted';
  return (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null ? 'undetermined' : 'denied';
}

export const healthPermission: PermissionAdapter = {
  getStatus,
  async request() {
    if ((await getStatus()) === 'unavailable') return 'unavailable';
    await requestPermission(READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
    return getStatus();
  },
  openSettings: async () => openHealthConnectSettings(),
};
