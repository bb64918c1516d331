import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import phoneConfig from '../app.config';

const { name, slug, version, extra, ios } = phoneConfig;

const BRAND_IMAGES = [
  'icon',
  'iconSmall',
  'iconSmall2x',
  'topShelf',
  'topShelf2x',
  'topShelfWide',
  'topShelfWide2x',
];
const appleTVImages = Object.fromEntries(BRAND_IMAGES.map((image) => [image, `../assets/tv/${image}.png`]));

const config: ExpoConfig = {
  name,
  slug,
  version,
  extra,
  // Expo builds tvOS as the `ios` platform. Android TV has no CloudKit.
  platforms: ['ios'],
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  // The phone's identifier makes both apps one App Store listing, with one iCloud container.
  ios: { bundleIdentifier: ios?.bundleIdentifier, entitlements: ios?.entitlements, config: ios?.config },
  // `paths` in tsconfig.json is for the type check only.
  experiments: { tsconfigPaths: false },
  plugins: [
    ['@react-native-tvos/config-tv', { isTV: true, tvosDeploymentTarget: '16.4', appleTVImages }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    'expo-sqlite',
  ],
};

export default config;
