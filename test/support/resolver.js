const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Jest accepts one resolver, so the preset's and Reanimated's are composed.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    // Firestore's React Native build needs XMLHttpRequest, which Node lacks.
    conditions:
      request === '@firebase/firestore'
        ? ['node', 'require']
        : options.conditions,
    defaultResolver: (path, nextOptions) =>
      resolveReactNative(path, {
        ...nextOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
