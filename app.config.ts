import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.jobsitephotolog.app';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const REASONS = {
  en: {
    NSCameraUsageDescription: 'The camera takes your job photos.',
    NSLocationWhenInUseUsageDescription:
      'Your location files photos to the right job and lets the crew clock in.',
    NSPhotoLibraryUsageDescription:
      'The Photo Sifter looks in your camera roll for photos taken at your jobs.',
    NSFaceIDUsageDescription: 'Face ID lets you, and only you, leave Crew mode.',
  },
  es: {
    NSCameraUsageDescription: 'La cámara toma las fotos de tus obras.',
    NSLocationWhenInUseUsageDescription:
      'Con tu ubicación, las fotos van a la obra correcta y la cuadrilla puede marcar entrada.',
    NSPhotoLibraryUsageDescription: 'La app busca en tu galería las fotos tomadas en tus obras.',
    NSFaceIDUsageDescription: 'Con Face ID, solo tú puedes salir del modo cuadrilla.',
  },
};

const { NSCameraUsageDescription: cameraPermission, NSPhotoLibraryUsageDescription: photosPermission } =
  REASONS.en;

const config: ExpoConfig = {
  name: 'Jobsite Photo Log',
  slug: 'jobsite-photo-log',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, es: { ios: REASONS.es } },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Android's own backup could bring back a stale database, and skip the offer to restore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#EEF2FF',
        dark: { backgroundColor: '#1E293B' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: REASONS.en.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    'react-native-cloud-storage',
    'expo-background-task',
    ['expo-secure-store', { configureAndroidBackup: false }],
  ],
};

export default config;
