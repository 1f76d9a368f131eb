import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS, type Platform } from './react-native-cli';

/** The part of `react-native config` that lists the autolinked packages. */
export interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, object | null> }>
  >;
}

/** Returns whether an installed package has an Android project or a podspec. */
export function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    fileName => fileName === 'android' || fileName.endsWith('.podspec'),
  );
}

/** Returns one message for each package and platform that `config` does not link. */
export function findAutolinkingErrors(
  packageNames: string[],
  config: AutolinkingConfig,
): string[] {
  return packageNames.flatMap(packageName =>
    PLATFORMS.filter(
      platform => !config.dependencies[packageName]?.platforms[platform],
    ).map(platform => `${packageName} does not autolink on ${platform}`),
  );
}
