import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulator-config';

export function launchBrowser() {
  return chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium').toString().trim(),
    // Firestore requests an image from google.com after a connection error.
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
    ],
  });
}
