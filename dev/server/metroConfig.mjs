import {mergeConfig} from '@react-native/metro-config';

import baseConfig from '../../metro.base.config.js';

/** The only substitution is the renderer; dev/index.tsx hands in the rest. */
export const previewMetroConfig = mergeConfig(baseConfig, {
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  serializer: {getPolyfills: () => []},
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
});
