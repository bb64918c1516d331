import { useQueries, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  PERMISSIONS,
  type Permission,
  type PermissionService,
  type PermissionStatus,
} from '../services/permissionService';
import { showToast } from './toast';
import { useRuntime } from './useRuntime';

export interface PermissionState {
  /** Undefined while it is being read. It is read again on return to the foreground. */
  status: PermissionStatus | undefined;
  request(): Promise<void>;
  openSettings(): void;
}

function buildStatusQuery(service: PermissionService, permission: Permission) {
  return { queryKey: ['permission', permission], queryFn: () => service.getStatus(permission) };
}

export function usePermission(permission: Permission): PermissionState {
  const { t } = useTranslation();
  const { services, dataChanges } = useRuntime();
  const query = useQuery(buildStatusQuery(services.permissions, permission));
  const reportFailure = () => showToast(t('permissionStates.requestFailed'));
  return {
    status: query.isError ? 'unavailable' : query.data,
    async request() {
      await services.permissions.request(permission).catch(reportFailure);
      dataChanges.emit({ origin: 'source', topics: 'all' });
    },
    openSettings: () => void services.permissions.openSettings(permission).catch(reportFailure),
  };
}

/** The permissions that this device has. Android, for one, has no reminders. */
export function useAvailablePermissions(): Permission[] {
  const { permissions } = useRuntime().services;
  const results = useQueries({
    queries: PERMISSIONS.map((permission) => buildStatusQuery(permissions, permission)),
  });
  return PERMISSIONS.filter((_, index) => results[index]?.data !== 'unavailable');
}
