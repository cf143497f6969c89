const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics adds an Xcode build step that needs Firebase's files, so it is linked only with them.
module.exports = {
  dependencies: process.env.FIREBASE_DIR
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
