import path from 'node:path';
import type { Platform } from './react-native-cli';

const ANDROID_CODE_LIMIT_BYTES = 4_620_000;
export const ENTRY_FILE = 'index.js';
const DEVELOPMENT_FILE_PATTERN = /^(dev|test|bench)\//;
const GAZETTEER_FILE_PATTERN = /^src\/modules\/journeys\/data\/.+\.json$/;

interface Bundle {
  /** Metro's minified output. */
  code: string;
  /** The `sources` of its source map, as absolute paths. */
  sources: string[];
  projectRoot: string;
}

export interface BundleAnalysis {
  /** The bundle's size minus `gazetteerBytes`. */
  codeBytes: number;
  gazetteerBytes: number;
  developmentFiles: string[];
}

export function analyzeBundle({
  code,
  sources,
  projectRoot,
}: Bundle): BundleAnalysis {
  const filePaths = sources.map(source =>
    path.relative(projectRoot, source).replaceAll(path.sep, '/'),
  );
  // Metro writes the polyfills, then one `__d(…)` call per module, starting
  // with the entry file. `sources` lists the same files in the same order.
  const modules = code
    .split(/\n(?=__d\(|__r\()/)
    .filter(statement => statement.startsWith('__d('));
  const modulePaths = filePaths.slice(filePaths.length - modules.length);
  if (modulePaths[0] !== ENTRY_FILE) {
    throw new Error(
      `The source map does not match the bundle: the first module is ${modulePaths[0]}, expected ${ENTRY_FILE}`,
    );
  }

  const gazetteerModules = modules.filter((_module, index) =>
    GAZETTEER_FILE_PATTERN.test(modulePaths[index]),
  );
  const gazetteerBytes = Buffer.byteLength(gazetteerModules.join(''));
  return {
    codeBytes: Buffer.byteLength(code) - gazetteerBytes,
    gazetteerBytes,
    developmentFiles: filePaths.filter(filePath =>
      DEVELOPMENT_FILE_PATTERN.test(filePath),
    ),
  };
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleErrors(
  platform: Platform,
  { codeBytes, developmentFiles }: BundleAnalysis,
): string[] {
  const errors = developmentFiles.map(
    filePath => `The ${platform} bundle contains ${filePath}`,
  );
  if (platform === 'android' && codeBytes >= ANDROID_CODE_LIMIT_BYTES) {
    errors.push(
      `The android bundle has ${codeBytes} bytes of code, expected fewer than ${ANDROID_CODE_LIMIT_BYTES}`,
    );
  }
  return errors;
}
