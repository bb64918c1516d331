import type { ConfigPlugin } from 'expo/config-plugins';

const withVoice: ConfigPlugin = (config) => config;

export default withVoice;
