import type { PermissionResponse } from 'expo';
import * as Calendar from 'expo-calendar';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Permission, PermissionService, PermissionStatus } from '../../services/permissionService';
import { healthPermission } from '../health/healthPermission';
import type { PermissionAdapter } from './permissionAdapter';

type PermissionCall = () => Promise<PermissionResponse>;

const unavailablePermission: PermissionAdapter = {
  getStatus: async () => 'unavailable',
  request: async () => 'unavailable',
};

function readStatus({ status }: PermissionResponse): PermissionStatus {
  return status;
}

// Android reports notifications as denied before the user has been asked.
function readNotificationStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createAdapter(
  get: PermissionCall,
  request: PermissionCall,
  toStatus = readStatus,
): PermissionAdapter {
  return { getStatus: () => get().then(toStatus), request: () => request().then(toStatus) };
}

export function createDevicePermissions(): PermissionService {
  const adapters: Record<Permission, PermissionAdapter> = {
    calendar: createAdapter(
      () => Calendar.getCalendarPermissions(false),
      () => Calendar.requestCalendarPermissions(false),
    ),
    reminders:
      Platform.OS === 'ios'
        ? createAdapter(Calendar.getRemindersPermissions, Calendar.requestRemindersPermissions)
        : unavailablePermission,
    health: healthPermission,
    location: createAdapter(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),
    notifications: createAdapter(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
      readNotificationStatus,
    ),
    speech: createAdapter(
      () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
      () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
    ),
  };
  return {
    getStatus: (permission) => adapters[permission].getStatus(),
    request: (permission) => adapters[permission].request(),
    openSettings: (permission) => adapters[permission].openSettings?.() ?? openSettings(),
  };
}
