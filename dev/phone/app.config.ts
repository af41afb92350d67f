import 'tsx/cjs';
import { appConfig } from '../../config/appConfig';

const release = appConfig('../..');

export default {
  ...release,
  platforms: ['ios'],
  ios: {
    ...release.ios,
    entitlements: { ...release.ios?.entitlements, 'com.apple.developer.weatherkit': true },
  },
} satisfies typeof release;
