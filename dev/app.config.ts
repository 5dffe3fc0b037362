import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

// Only the dev server reads this. The native projects are generated from ../app.config.ts.
const config: ExpoConfig = {
  name: 'Readlark',
  slug: 'readlark',
  scheme: 'readlark',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.readlark' },
  android: { package: 'app.readlark' },
};

export default config;
