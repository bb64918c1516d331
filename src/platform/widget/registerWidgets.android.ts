import { createElement } from 'react';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';

import type { Services } from '../../services/services';
import { ConfigurationScreen } from './android/ConfigurationScreen';
import { handleWidgetTask } from './android/handleWidgetTask';

/** Call it at module scope of the entry point: a widget starts the bundle without mounting the app. */
export function registerWidgets(services: Services): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(services, task));
  registerWidgetConfigurationScreen((props) => createElement(ConfigurationScreen, { ...props, services }));
}
