import type { ExpoConfig } from 'expo/config';
import identifiers from './identifiers.json';

const {
  APP_ID,
  APP_LINK_HOST,
  APPLE_TEAM_ID,
  EAS_PROJECT_ID,
  GOOGLE_SERVICES_JSON,
  SENTRY_ORG,
  SENTRY_PROJECT,
} = process.env;

const appId = APP_ID ?? identifiers.appId;
const appGroup = `group.${appId}`;
const blue = '#1247C4';

const bluetoothReason =
  'Smart Lock uses Bluetooth to find your locks and open them when you are at the door.';
const positionReason = 'Smart Lock uses your position to record where your door is.';
const arrivalReason =
  'Sense needs "Always" to notice that you have come home while the app is closed. Your movements never leave this phone.';

const uploadSourceMaps: ExpoConfig['plugins'] = SENTRY_ORG
  ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
  : [];

const config: ExpoConfig = {
  name: 'Smart Lock',
  slug: 'smart-lock',
  version: '0.1.0',
  scheme: identifiers.scheme,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // The web app is served under this path; on a phone the router strips it from mailed links.
  experiments: { baseUrl: '/app' },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: APP_LINK_HOST ? [`applinks:${APP_LINK_HOST}`] : undefined,
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    infoPlist: {
      UIBackgroundModes: ['bluetooth-central'],
      NSLocalNetworkUsageDescription: 'Smart Lock connects to your own server when it is on this network.',
    },
  },
  android: {
    package: appId,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A restored copy would hold a cache without the keys that belong to it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: blue,
    },
    // Named here so that the Bluetooth plugin does not limit them to Android 11 and older.
    permissions: ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: APP_LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: APP_LINK_HOST, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-background-task',
    '@bacons/apple-targets',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: blue }],
    // Otherwise Android would hide scan results from a widget unless location were allowed "Always".
    ['react-native-ble-manager', { bluetoothAlwaysPermission: bluetoothReason, neverForLocation: true }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: positionReason,
        locationAlwaysAndWhenInUsePermission: arrivalReason,
        locationAlwaysPermission: arrivalReason,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: "Smart Lock uses the camera to read your server's QR code.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F5F8FC',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0A1F3C' },
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: identifiers.widgetName,
            label: 'Locks',
            description: 'Lock or unlock up to four doors with one tap.',
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
    ['./plugins/with-tap-time', { widgetName: identifiers.widgetName }],
    ...uploadSourceMaps,
  ],
};

export default config;
