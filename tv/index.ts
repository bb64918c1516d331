import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createTvServices } from '../src/platform/tv/tvServices';
import { TvApp } from '../src/tv/TvApp';

const services = createTvServices();

registerRootComponent(() => createElement(TvApp, { services }));
