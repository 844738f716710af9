import type { ExpoConfig } from 'expo/config';

/** The `header` colour of @civic/theme. Expo's configuration loader cannot import TypeScript packages. */
const BRAND_COLOR = '#0A4F4E';
const APPLICATION_ID = 'org.citizencivic.visakhapatnam';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: "The camera lets you photograph a problem and scan a bin's code.",
    NSLocationWhenInUseUsageDescription:
      'Your location shows the city where a problem is, and where to send help after an SOS.',
    // expo-location links Core Motion, so App Store Connect refuses a build without this text (ITMS-90683).
    NSMotionUsageDescription: 'Vizag Citizen does not read your motion or fitness activity.',
    NSPhotoLibraryUsageDescription: 'The photos that you choose are added to your complaint.',
  },
  te: {
    NSCameraUsageDescription: 'సమస్యను ఫోటో తీయడానికి, చెత్త కుండీ కోడ్‌ను స్కాన్ చేయడానికి కెమెరా అవసరం.',
    NSLocationWhenInUseUsageDescription: 'సమస్య ఎక్కడ ఉందో, SOS పంపినప్పుడు సహాయం ఎక్కడికి పంపాలో మీ లొకేషన్ ద్వారా నగరానికి తెలుస్తుంది.',
    NSMotionUsageDescription: 'ఈ యాప్ మీ కదలికల, ఫిట్‌నెస్ సమాచారాన్ని చదవదు.',
    NSPhotoLibraryUsageDescription: 'మీరు ఎంచుకున్న ఫోటోలు మీ ఫిర్యాదుకు జోడించబడతాయి.',
  },
};

/** Libraries declare these in their own manifests, which Gradle merges into the app's. The app uses none of them. */
const BLOCKED_PERMISSIONS = [
  // The system photo picker needs no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // React Native's developer overlay.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // NetInfo's Wi-Fi details.
  'android.permission.ACCESS_WIFI_STATE',
  // Scheduled notifications, and WorkManager, which react-native-maps uses for custom tiles.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.FOREGROUND_SERVICE',
  // expo-secure-store's `requireAuthentication`.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application's install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications' launcher badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Such a build would install, and then crash at launch or reach no server.
if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://'))
  throw new Error('EXPO_PUBLIC_API_URL must start with https:// in an EAS build');

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const googleServicesFile = process.env.GOOGLE_SERVICES_JSON;
/** Push tokens are issued to an EAS project. Without one the app has no push. */
const easProjectId = process.env.EAS_PROJECT_ID;

const config: ExpoConfig = {
  name: 'Vizag Citizen',
  slug: 'vizag-citizen',
  scheme: 'vizagcitizen',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, te: { ios: permissionTexts.te } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The app uses only the system's HTTPS and keychain.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile,
    // A backup would copy cached complaints and drafts to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'te'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './plugins/withOkHttpClient',
  ],
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsApiKey),
    hasGoogleServicesFile: Boolean(googleServicesFile),
    ...(easProjectId && { eas: { projectId: easProjectId } }),
  },
};

export default config;
