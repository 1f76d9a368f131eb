import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { name as appName } from '../../app.json';

const MAIN_DIRECTORY = 'android/app/src/main';

function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readFileSync(`${MAIN_DIRECTORY}/${filePath}`, 'utf8'));
}

function readKotlinClass(className) {
  return readFileSync(
    `${MAIN_DIRECTORY}/java/com/milepost/driver/${className}.kt`,
    'utf8',
  );
}

const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

describe('AndroidManifest.xml', () => {
  it.each([
    'INTERNET',
    'CAMERA',
    'POST_NOTIFICATIONS',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ])('requests %s', permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
    });
  });

  it.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'SCHEDULE_EXACT_ALARM',
    'ACTIVITY_RECOGNITION',
  ])('removes %s, which a library adds', permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  });

  it.each(['google.navigation', 'waze', 'geo', 'tel', 'https'])(
    'declares a query for %s links',
    scheme => {
      expect(manifest.queries.intent).toContainEqual({
        action: { name: 'android.intent.action.VIEW' },
        data: { scheme },
      });
    },
  );

  it.each([
    ['com.google.android.geo.API_KEY', 'googleMapsApiKey'],
    ['com.transistorsoft.locationmanager.license', 'geolocationLicenseKey'],
  ])('takes %s from app.config.json', (name, placeholder) => {
    expect(application['meta-data']).toContainEqual({
      name,
      value: `\${${placeholder}}`,
    });
    expect(buildScript).toMatch(new RegExp(`${placeholder} *: appConfig\\.`));
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  it('disables cloud backup', () => {
    expect(application.allowBackup).toBe('false');
  });

  it('disables predictive back', () => {
    expect(application.enableOnBackInvokedCallback).toBe('false');
  });

  it('locks the activity to portrait', () => {
    expect(application.activity.screenOrientation).toBe('portrait');
  });

  it('uses the soft input mode that the keyboard controller needs', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });

  it('launches with the splash theme', () => {
    expect(application.activity.theme).toBe('@style/BootTheme');
  });
});

describe('Android project', () => {
  it('excludes the signature pad from the back gesture', () => {
    const [, nativeId] =
      readKotlinClass('GestureExclusion').match(/NATIVE_ID = "(.+)"/);

    expect(
      readFileSync(
        'src/modules/proof-of-delivery/components/signature-pad.component.tsx',
        'utf8',
      ),
    ).toContain(`nativeID="${nativeId}"`);
  });

  it('signs each build type with its own key', () => {
    const signingConfigs = [
      ...buildScript.matchAll(
        /(\w+) \{\s+signingConfig signingConfigs\.(\w+)/g,
      ),
    ].map(([, buildType, signingConfig]) => [buildType, signingConfig]);

    expect(Object.fromEntries(signingConfigs)).toEqual({
      debug: 'debug',
      release: 'release',
    });
  });

  it('requests the development entry from Metro', () => {
    expect(readKotlinClass('MainApplication')).toContain(
      'jsMainModulePath = "dev/index"',
    );
  });

  it('mounts the component that app.json names', () => {
    expect(readKotlinClass('MainActivity')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it('registers the back gesture exclusion at launch', () => {
    expect(readKotlinClass('MainApplication')).toContain(
      'registerGestureExclusion()',
    );
  });

  it('has a monochrome launcher icon', () => {
    expect(readXml('res/mipmap-anydpi/ic_launcher.xml')).toHaveProperty(
      'adaptive-icon.monochrome',
    );
  });

  it('has a white status-bar icon', () => {
    const { vector } = readXml('res/drawable/ic_notification.xml');

    expect(vector.group.path.fillColor).toBe('#FFFFFF');
  });
});
