import { defineScreen, type RouteDefinition } from '../../routeDefinition';
import { AboutScreen } from './AboutScreen';
import { AppearanceSettingsScreen } from './AppearanceSettingsScreen';
import { AreaSettingsScreen } from './AreaSettingsScreen';
import { PermissionSettingsScreen } from './PermissionSettingsScreen';
import { RegionSettingsScreen } from './RegionSettingsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TrashScreen } from './TrashScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      AreaSettings: undefined;
      AppearanceSettings: undefined;
      RegionSettings: undefined;
      PermissionSettings: undefined;
      Trash: undefined;
      About: undefined;
    }
  }
}

export const settingsRoutes: RouteDefinition[] = [
  defineScreen('Settings', 'settings', SettingsScreen),
  defineScreen('AreaSettings', 'settings/areas', AreaSettingsScreen),
  defineScreen('AppearanceSettings', 'settings/theme', AppearanceSettingsScreen),
  defineScreen('RegionSettings', 'settings/language', RegionSettingsScreen),
  defineScreen('PermissionSettings', 'settings/permissions', PermissionSettingsScreen),
  defineScreen('Trash', 'settings/trash', TrashScreen),
  defineScreen('About', 'settings/about', AboutScreen),
];
