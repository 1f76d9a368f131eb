/** Writes both release bundles to build/, compiles them with Hermes and checks their contents. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import {
  analyzeBundle,
  ENTRY_FILE,
  findBundleErrors,
  type BundleAnalysis,
} from './bundle-analysis';
import {
  PLATFORMS,
  runReactNativeCli,
  type Platform,
} from './react-native-cli';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform: Platform, bundlePath: string): BundleAnalysis {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=true',
    // Metro's cache outlives a change to the Babel configuration.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=build/${platform}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return analyzeBundle({
    code: readFileSync(bundlePath, 'utf8'),
    sources,
    projectRoot: process.cwd(),
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${hermesc}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function formatBytes(byteCount: number): string {
  return `${byteCount.toLocaleString('en-GB')} bytes`;
}

mkdirSync('build', { recursive: true });

for (const platform of PLATFORMS) {
  const bundlePath = `build/${platform}.js`;
  const bytecodePath = `build/${platform}.hbc`;

  console.log(`Building ${bundlePath}`);
  const analysis = buildBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`  code       ${formatBytes(analysis.codeBytes)}`);
  console.log(`  gazetteer  ${formatBytes(analysis.gazetteerBytes)}`);
  console.log(`  bytecode   ${formatBytes(statSync(bytecodePath).size)}`);

  for (const error of findBundleErrors(platform, analysis)) {
    console.error(error);
    process.exitCode = 1;
  }
}
