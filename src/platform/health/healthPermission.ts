import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { PermissionStatus } from '../../services/permissionService';
import type { PermissionAdapter } from '../permissions/permissionAdapter';

/** Every type that `deviceHealth` queries. HealthKit crashes on a query for a type that was never requested. */
const READ_TYPES = [
  'HKActivitySummaryTypeIdentifier',
  'HKQuantityTypeIdentifierStepCount',
  'HKQuantityTypeIdentifierRestingHeartRate',
  'HKCategoryTypeIdentifierSleepAnalysis',
] as const;

/** iOS does not reveal a denied read: an answered request counts as granted, and denied types read as empty. */
async function getStatus(): Promise<PermissionStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization({ toRead: READ_TYPES });
  return requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

export const healthPermission: PermissionAdapter = {
  getStatus,
  async request() {
    if (isHealthDataAvailable()) await requestAuthorization({ toRead: READ_TYPES });
    return getStatus();
  },
  // Read access is managed in the Health app.
  openSettings: () => Linking.openURL('x-apple-health://'),
};
