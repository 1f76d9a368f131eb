/** Checks autolinking and codegen for both platforms. Needs neither Xcode nor the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';
import {
  findAutolinkingErrors,
  hasNativeCode,
  type AutolinkingConfig,
} from './autolinking';
import { runReactNativeCli } from './react-native-cli';

function checkAutolinking(): void {
  const packageNames = Object.keys(packageJson.dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(hasNativeCode);
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const errors = findAutolinkingErrors(packageNames, config);
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  console.log(
    `${packageNames.length} native dependencies autolink on Android and iOS.`,
  );
}

function checkCodegen(): void {
  // A temporary directory keeps the generated files out of android/ and ios/.
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'milepost-codegen-'));
  try {
    runReactNativeCli([
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  console.log('Codegen succeeds for Android and iOS.');
}

checkAutolinking();
checkCodegen();
