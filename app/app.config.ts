import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.takhti';
const INDIGO = '#4F46E5';

// iOS returns from Google through a URL scheme that is the client id written backwards.
// Android needs no plugin, and without options this one would ask for a services file.
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const googlePlugins: NonNullable<ExpoConfig['plugins']> = iosUrlScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
  : [];

const config: ExpoConfig = {
  name: 'Takhti',
  slug: 'takhti',
  scheme: 'takhti',
  description: 'Attendance, batches, fees and parent messages for tutors and coaching institutes',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['whatsapp'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: INDIGO },
    // A backup would copy students' data off the phone, and a restored outbox would be stale.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: INDIGO },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0B0F19' },
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
    './plugins/withWhatsAppQuery',
    ['./plugins/withStorageSize', { megabytes: 64 }],
    ...googlePlugins,
  ],
};

export default config;
