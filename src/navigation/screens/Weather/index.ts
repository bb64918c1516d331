import { WeatherCard } from '../../../components/Weather/WeatherCard';
import { defineScreen, defineSheet, type AreaView } from '../../routeDefinition';
import { WeatherLocationScreen } from './WeatherLocationScreen';
import { WeatherRuleFormSheet } from './WeatherRuleFormSheet';
import { WeatherScreen } from './WeatherScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WeatherLocation: undefined;
      /** With `id` it edits that rule. `metric` preselects what a new one watches. */
      WeatherRuleForm: { id?: string; metric?: string } | undefined;
    }
  }
}

export const weatherView: AreaView = {
  Card: WeatherCard,
  cardWidth: 'full',
  Screen: WeatherScreen,
  detailScreens: {},
  routes: [
    defineScreen('WeatherLocation', 'weather/location', WeatherLocationScreen),
    defineSheet('WeatherRuleForm', 'form/weatherRule', WeatherRuleFormSheet),
  ],
};
