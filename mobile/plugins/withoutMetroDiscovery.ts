import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-dev-client asks for the local network in every variant, to look for Metro. */
const withoutMetroDiscovery: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    return mod;
  });

export default withoutMetroDiscovery;
