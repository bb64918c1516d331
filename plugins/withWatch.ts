import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** Adds each directory of targets/ that has an expo-target.config.js: the watch app and its complication. */
const withWatch: ConfigPlugin = (config) => withPlugins(config, ['@bacons/apple-targets']);

export default withWatch;
