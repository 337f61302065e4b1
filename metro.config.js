const {withNativeWind} = require('nativewind/metro');

const baseConfig = require('./metro.base.config');

// NativeWind's default rem is 14; the design's spacing scale assumes 16.
module.exports = withNativeWind(baseConfig, {
  input: './global.css',
  inlineRem: 16,
});
