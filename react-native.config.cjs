const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Without its file, Firebase fails the build on Android and crashes at launch on iOS.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_FILES)
      .filter(([, file]) => !existsSync(join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/messaging': firebase,
    // Only iOS signs in through a sheet.
    'react-native-inappbrowser-reborn': { platforms: { android: null } },
  },
};
