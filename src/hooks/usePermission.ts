import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Permission, PermissionStatus } from '../services/permissionService';
import { showToast } from './toast';
import { useRuntime } from './useRuntime';

export interface PermissionState {
  /** Undefined while it is being read. It is read again on return to the foreground. */
  status: PermissionStatus | undefined;
  request(): Promise<void>;
  openSettings(): void;
}

export function usePermission(permission: Permission): PermissionState {
  const { t } = useTranslation();
  const { services, dataChanges } = useRuntime();
  const query = useQuery({
    queryKey: ['permission', permission],
    queryFn: () => services.permissions.getStatus(permission),
  });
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
