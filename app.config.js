const path = require('node:path');

const withPrivacyNoticeActivity = require('./plugins/withPrivacyNoticeActivity');
const withStorageLimit = require('./plugins/withStorageLimit');

const BRAND_COLOR = '#0E6B6B';

// Absolute, so that the config of the dev project, which extends this one, finds the same files.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

/** @type {import('expo/config').ExpoConfig} */
const config = {
  name: 'Steadyleaf',
  slug: 'steadyleaf',
  scheme: 'steadyleaf',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'app.steadyleaf',
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.steadyleaf',
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: getAssetPath('android-icon-foreground.png'),
      monochromeImage: getAssetPath('android-icon-monochrome.png'),
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker refuses the camera without it on Android 8 and 9.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
    ['expo-sensors', { motionPermission: 'Steadyleaf counts your steps towards your daily goal.' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Steadyleaf uses the camera so that you can send your coach a photo.',
        photosPermission: 'Steadyleaf opens your photos so that you can send one to your coach.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 160,
        backgroundColor: '#F1F7F6',
        dark: { backgroundColor: '#0C1615' },
      },
    ],
  ],
};

module.exports = () => withPrivacyNoticeActivity(withStorageLimit(config));
