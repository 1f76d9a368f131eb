import { buildConfig } from '../../../../config/build-config';
import { useServices } from '../../../../shared/context/services.context';
import { useAction } from '../../../../shared/hooks/use-action.hook';

const GEONAMES_URL = 'https://www.geonames.org';
const GEONAMES_LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

interface AboutViewModel {
  appVersion: string;
  openPrivacyPolicy: () => void;
  openGeoNames: () => void;
  openGeoNamesLicense: () => void;
}

export function useAboutViewModel(): AboutViewModel {
  const { links, privacyPolicyUrl } = useServices();
  const openUrl = useAction((url: string) => links.openURL(url));
  return {
    appVersion: buildConfig.appVersion,
    openPrivacyPolicy: () => openUrl.run(privacyPolicyUrl),
    openGeoNames: () => openUrl.run(GEONAMES_URL),
    openGeoNamesLicense: () => openUrl.run(GEONAMES_LICENSE_URL),
  };
}
