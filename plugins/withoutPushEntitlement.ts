import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications and expo-widgets add the push entitlement. Mirador's notifications are all local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
