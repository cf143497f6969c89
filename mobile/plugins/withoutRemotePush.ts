import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Installing expo-notifications adds Apple's push entitlement, which a badge does not need. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutRemotePush;
