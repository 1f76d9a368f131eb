const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

const NODE_BUILD_PACKAGES = [
  // Its React Native build needs XMLHttpRequest, which Node lacks.
  '@firebase/firestore',
  // Dependencies of firebase-admin.
  'jose',
  'uuid',
];

// Jest accepts one resolver, so the preset's and Reanimated's are composed.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    conditions: NODE_BUILD_PACKAGES.includes(request)
      ? ['node', 'require']
      : options.conditions,
    defaultResolver: (path, nextOptions) =>
      resolveReactNative(path, {
        ...nextOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
