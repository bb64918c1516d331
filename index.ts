import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { registerBackgroundTask } from './src/platform/backgroundTask';
import { createDeviceServices } from './src/platform/deviceServices';
import { registerWidgets } from './src/platform/widget/registerWidgets';

const services = createDeviceServices();

void preventAutoHideAsync();
registerBackgroundTask(services);
registerWidgets(services);
registerRootComponent(() => createElement(App, { services }));
