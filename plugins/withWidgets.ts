import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_CONTENTS } from '../src/domain/widget/snapshot';
import { WIDGET_NAME } from '../src/platform/widget/widgetName';
import { APP_GROUP_ID, APPLICATION_ID } from './identifiers';
import { withWidgetQueue } from './withWidgetQueue';
import { ANDROID_DESCRIPTION_RESOURCE, WIDGET_TEXT, withWidgetTranslations } from './withWidgetTranslations';

const iosOptions = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: APP_GROUP_ID,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: 'Mirador',
      description: WIDGET_TEXT.en.description,
      ios: {
        supportedFamilies: [
          'systemSmall',
          'systemMedium',
          'systemLarge',
          'systemExtraLarge',
          'accessoryCircular',
          'accessoryRectangular',
          'accessoryInline',
        ],
        configuration: {
          title: 'Mirador',
          parameters: {
            content: {
              title: WIDGET_TEXT.en.show,
              type: 'enum',
              values: WIDGET_CONTENTS.map((value) => ({ value, name: WIDGET_TEXT.en[value] })),
              default: 'selection',
            },
          },
        },
      },
    },
  ],
};

const androidOptions: Pick<WithAndroidWidgetsParams, 'widgets'> & { fonts: string[] } = {
  fonts: [
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  ],
  widgets: [
    {
      name: WIDGET_NAME,
      label: 'Mirador',
      // The library marks its own string untranslatable, so that string refers to a translated one.
      description: `@string/${ANDROID_DESCRIPTION_RESOURCE}`,
      // Drawn by `npm run icons`.
      previewImage: './assets/widget-preview.png',
      minWidth: '140dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      widgetFeatures: 'reconfigurable|configuration_optional',
      // The shortest period that Android allows. Each update also sets the alarm for midnight, which a restart clears.
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Listed first, so that they are applied after expo-widgets has created the extension's target.
    withWidgetQueue,
    withWidgetTranslations,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
  ]);

export default withWidgets;
