import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { BackupScreen } from './BackupScreen';
import { DeleteAllDataScreen } from './DeleteAllDataScreen';
import { LockSettingsScreen } from './LockSettingsScreen';
import { SyncSettingsScreen } from './SyncSettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LockSettings: undefined;
      SyncSettings: undefined;
      Backup: undefined;
      DeleteAllData: undefined;
    }
  }
}

export const dataRoutes: RouteDefinition[] = [
  defineScreen('LockSettings', 'settings/lock', LockSettingsScreen),
  defineScreen('SyncSettings', 'settings/sync', SyncSettingsScreen),
  defineScreen('Backup', 'settings/backup', BackupScreen),
  defineScreen('DeleteAllData', 'settings/delete', DeleteAllDataScreen),
];
