import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// plutil exists only on macOS. The fake prints its arguments.
const FAKE_PLUTIL = '#!/bin/sh\necho "$@"\n';

let projectRoot;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'milepost-ios-'));
  mkdirSync(`${projectRoot}/ios`);
  writeFileSync(`${projectRoot}/plutil`, FAKE_PLUTIL, { mode: 0o755 });
  writeFileSync(`${projectRoot}/package.json`, '{ "version": "2.3.4" }');
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

function runBuildPhase({
  configuration = 'Release',
  licenseKey = 'ios-key',
} = {}) {
  writeFileSync(
    `${projectRoot}/app.config.json`,
    JSON.stringify({ geolocationLicenseKeys: { ios: licenseKey } }),
  );
  return spawnSync('ios/scripts/apply-app-config.sh', {
    encoding: 'utf8',
    env: {
      PATH: projectRoot,
      NODE_BINARY: process.execPath,
      CONFIGURATION: configuration,
      SRCROOT: `${projectRoot}/ios`,
      TARGET_BUILD_DIR: 'products',
      INFOPLIST_PATH: 'Info.plist',
    },
  });
}

describe('apply-app-config.sh', () => {
  it.each(['CFBundleShortVersionString', 'CFBundleVersion'])(
    'sets %s from package.json',
    key => {
      expect(runBuildPhase().stdout).toContain(
        `-replace ${key} -string 2.3.4 products/Info.plist`,
      );
    },
  );

  it('sets the licence key from app.config.json', () => {
    expect(runBuildPhase().stdout).toContain(
      'TSLocationManagerLicense -string ios-key',
    );
  });

  it('fails a release build without a licence key', () => {
    expect(runBuildPhase({ licenseKey: '' })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('geolocationLicenseKeys.ios'),
    });
  });

  it('accepts a debug build without a licence key', () => {
    expect(
      runBuildPhase({ configuration: 'Debug', licenseKey: '' }).status,
    ).toBe(0);
  });

  it('allows local HTTP in a debug build', () => {
    expect(runBuildPhase({ configuration: 'Debug' }).stdout).toContain(
      'NSAllowsLocalNetworking -bool YES',
    );
  });

  it('leaves transport security unchanged in a release build', () => {
    expect(runBuildPhase().stdout).not.toContain('NSAppTransportSecurity');
  });
});
