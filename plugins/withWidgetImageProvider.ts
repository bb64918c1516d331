import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cpSync } from 'node:fs';
import path from 'node:path';

import { APPLICATION_ID } from './identifiers';

const SOURCE_PATH = 'modules/mirador-widget-image/WidgetImageProvider.kt';
const PROVIDER_CLASS = 'app.mirador.widgetimage.WidgetImageProvider';
const LIBRARY_PROVIDER_CLASS = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

/** The library builds its image URIs with this authority. */
const AUTHORITY = `${APPLICATION_ID}.rnwidget.imageprovider`;

interface ManifestProvider {
  $: Record<string, string>;
}

const PROVIDERS: ManifestProvider[] = [
  { $: { 'android:name': LIBRARY_PROVIDER_CLASS, 'android:authorities': AUTHORITY, 'tools:node': 'remove' } },
  { $: { 'android:name': PROVIDER_CLASS, 'android:authorities': AUTHORITY, 'android:exported': 'true' } },
];

/** From Android 11, `resolveActivity` sees only the launchers that a query names. */
const HOME_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    },
  ],
};

const withProviderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputPath = `app/src/main/java/${PROVIDER_CLASS.replaceAll('.', '/')}.kt`;
      cpSync(path.join(projectRoot, SOURCE_PATH), path.join(platformProjectRoot, outputPath));
      return modConfig;
    },
  ]);

const withProviderManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    // Expo's manifest type omits providers.
    const application: { $: object; provider?: ManifestProvider[] } =
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const providers = application.provider ?? [];
    // A prebuild without --clean starts from the previous output.
    if (providers.some(({ $ }) => $['android:name'] === PROVIDER_CLASS)) return modConfig;
    application.provider = [...providers, ...PROVIDERS];
    manifest.queries.push(HOME_QUERY);
    return modConfig;
  });

/** Replaces react-native-android-widget's image provider, which any app can read, with a subclass of it. */
const withWidgetImageProvider: ConfigPlugin = (config) => withProviderManifest(withProviderSource(config));

export default withWidgetImageProvider;
