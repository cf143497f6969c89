import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// Firebase Messaging registers the phone with Google at start unless both are off.
const AUTO_REGISTRATION = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** expo-notifications brings Apple's push entitlement and Firebase Messaging. A badge needs neither. */
const withoutRemotePush: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of AUTO_REGISTRATION)
      addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });
};

export default withoutRemotePush;
