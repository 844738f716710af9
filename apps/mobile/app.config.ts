import type { ExpoConfig } from 'expo/config';

/** The `header` colour of @civic/theme. Expo's configuration loader cannot import TypeScript packages. */
const BRAND_COLOR = '#0A4F4E';
const APPLICATION_ID = 'org.citizencivic.visakhapatnam';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: "The camera lets you photograph a problem and scan a bin's code.",
    NSLocationWhenInUseUsageDescription:
      'Your location shows the city where a problem is, and where to send help after an SOS.',
    NSPhotoLibraryUsageDescription: 'The photos that you choose are added to your complaint.',
  },
  te: {
    NSCameraUsageDescription: 'సమస్యను ఫోటో తీయడానికి, చెత్త కుండీ కోడ్‌ను స్కాన్ చేయడానికి కెమెరా అవసరం.',
    NSLocationWhenInUseUsageDescription: 'సమస్య ఎక్కడ ఉందో, SOS పంపినప్పుడు సహాయం ఎక్కడికి పంపాలో మీ లొకేషన్ ద్వారా నగరానికి తెలుస్తుంది.',
    NSPhotoLibraryUsageDescription: 'మీరు ఎంచుకున్న ఫోటోలు మీ ఫిర్యాదుకు జోడించబడతాయి.',
  },
};

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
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
    infoPlist: { ...permissionTexts.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy cached complaints and drafts to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'te'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey), ...(easProjectId && { eas: { projectId: easProjectId } }) },
};

export default config;
