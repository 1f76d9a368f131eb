import appConfig from '../../app.config.json';
import { version } from '../../package.json';
import { buildConfig, getReleaseConfig } from './build-config';

const RELEASE_CONFIG = {
  firebase: { apiKey: 'api-key', projectId: 'couriers', appId: 'app-id' },
  privacyPolicyUrl: 'https://example.com/privacy',
};

function replaceAppConfig({ firebase, privacyPolicyUrl }) {
  jest.replaceProperty(appConfig, 'firebase', firebase);
  jest.replaceProperty(appConfig, 'privacyPolicyUrl', privacyPolicyUrl);
}

afterEach(() => jest.restoreAllMocks());

describe('buildConfig', () => {
  it('takes appVersion from package.json', () => {
    expect(buildConfig.appVersion).toBe(version);
  });
});

describe('getReleaseConfig', () => {
  it('returns a complete configuration', () => {
    replaceAppConfig(RELEASE_CONFIG);

    expect(getReleaseConfig()).toEqual(RELEASE_CONFIG);
  });

  it('names only the key that is missing', () => {
    replaceAppConfig({ ...RELEASE_CONFIG, privacyPolicyUrl: '' });

    expect(getReleaseConfig).toThrow(
      'app.config.json has no value for privacyPolicyUrl.',
    );
  });

  it('names every missing key', () => {
    replaceAppConfig({
      firebase: { apiKey: '', projectId: '', appId: '' },
      privacyPolicyUrl: '',
    });

    expect(getReleaseConfig).toThrow(
      'firebase.apiKey, firebase.projectId, firebase.appId, privacyPolicyUrl',
    );
  });
});
