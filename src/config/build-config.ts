import appConfig from '../../app.config.json';
import packageJson from '../../package.json';

interface BuildConfig {
  appVersion: string;
  /** Empty when not configured. Gradle puts the same value in the manifest. */
  googleMapsAndroidApiKey: string;
}

interface ReleaseConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  privacyPolicyUrl: string;
}

export const buildConfig: BuildConfig = {
  appVersion: packageJson.version,
  googleMapsAndroidApiKey: appConfig.googleMapsAndroidApiKey,
};

/** Returns the settings that a release build needs. Throws if any is empty. */
export function getReleaseConfig(): ReleaseConfig {
  const { firebase, privacyPolicyUrl } = appConfig;
  const missingKeys = Object.entries({
    'firebase.apiKey': firebase.apiKey,
    'firebase.projectId': firebase.projectId,
    'firebase.appId': firebase.appId,
    privacyPolicyUrl,
  })
    .filter(([, value]) => !value)
    .map(([key]) => key);

  if (missingKeys.length > 0) {
    throw new Error(
      `app.config.json has no value for ${missingKeys.join(', ')}. See docs/releasing.md.`,
    );
  }
  return { firebase, privacyPolicyUrl };
}
