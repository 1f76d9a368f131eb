import { findAutolinkingErrors, hasNativeCode } from './autolinking';

describe('hasNativeCode', () => {
  it('is true for a package with native projects', () => {
    expect(hasNativeCode('react-native-maps')).toBe(true);
  });

  it('is false for a JavaScript-only package', () => {
    expect(hasNativeCode('valibot')).toBe(false);
  });
});

describe('findAutolinkingErrors', () => {
  it('accepts a package linked on both platforms', () => {
    const dependencies = { camera: { platforms: { android: {}, ios: {} } } };

    expect(findAutolinkingErrors(['camera'], { dependencies })).toEqual([]);
  });

  it('names the platform on which a package is not linked', () => {
    const dependencies = { camera: { platforms: { android: {}, ios: null } } };

    expect(findAutolinkingErrors(['camera'], { dependencies })).toEqual([
      'camera does not autolink on ios',
    ]);
  });

  it('reports both platforms for a package that the config omits', () => {
    expect(findAutolinkingErrors(['camera'], { dependencies: {} })).toEqual([
      'camera does not autolink on android',
      'camera does not autolink on ios',
    ]);
  });
});
