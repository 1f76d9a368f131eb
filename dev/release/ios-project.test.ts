import { readdirSync, readFileSync } from 'node:fs';
import plist from 'plist';
import { name as appName } from '../../app.json';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readIosFile(filePath) {
  return readFileSync(`ios/${filePath}`, 'utf8');
}

const infoPlist = plist.parse(readIosFile('Milepost/Info.plist'));
const privacyManifest = plist.parse(
  readIosFile('Milepost/PrivacyInfo.xcprivacy'),
);
const appDelegate = readIosFile('Milepost/AppDelegate.swift');
const xcodeProject = readIosFile('Milepost.xcodeproj/project.pbxproj');
const fontFileNames = readdirSync('assets/fonts');

describe('Info.plist', () => {
  it.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationTemporaryUsageDescriptionDictionary.Tracking',
    // Never requested, but linked libraries reference these APIs.
    'NSMotionUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a sentence for %s', keyPath => {
    expect(infoPlist).toHaveProperty(keyPath, expect.stringMatching(/\w\.$/));
  });

  it('declares only the background modes that tracking needs', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'location']);
  });

  it("permits the geolocation library's background task", () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toContain(
      'com.transistorsoft.fetch',
    );
  });

  it.each(['comgooglemaps', 'waze', 'maps', 'tel'])(
    'declares a query for %s links',
    scheme => {
      expect(infoPlist.LSApplicationQueriesSchemes).toContain(scheme);
    },
  );

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('supports portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  it.each([...fontFileNames, 'Ionicons.ttf'])('registers %s', fileName => {
    expect(infoPlist.UIAppFonts).toContain(fileName);
  });

  it('names a scene delegate that AppDelegate.swift defines', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = scene.UISceneDelegateClassName.split('.');

    expect(appDelegate).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  it.each([
    'PreciseLocation',
    'Name',
    'EmailAddress',
    'UserID',
    'PhotosorVideos',
    'EmailsOrTextMessages',
    'OtherUserContent',
  ])('declares %s as linked data for app functionality', dataType => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
    });
  });

  it('declares no cross-app tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });
});

describe('Xcode project', () => {
  it.each([...fontFileNames, 'BootSplash.storyboard', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  it('targets iPhone only in both configurations', () => {
    expect(xcodeProject.match(/TARGETED_DEVICE_FAMILY = 1;/g)).toHaveLength(2);
  });

  it('requests the development entry from Metro', () => {
    expect(appDelegate).toContain('forBundleRoot: "dev/index"');
  });

  it('mounts the component that app.json names', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });

  it('has an app icon without an alpha channel', () => {
    const icon = readFileSync(
      'ios/Milepost/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
