import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Jobsite Photo Log',
  slug: 'jobsite-photo-log',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.jobsitephotolog.app' },
  android: { package: 'com.jobsitephotolog.app', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
