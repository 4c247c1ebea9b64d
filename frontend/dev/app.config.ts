import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hopmile preview',
  slug: 'hopmile-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
