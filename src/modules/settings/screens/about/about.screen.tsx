import type { ReactElement } from 'react';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
} from '../../../../shared/components/layout/screen.component';
import {
  ListGroup,
  ListRow,
} from '../../../../shared/components/ui/list-row.component';
import { Logo } from '../../../../shared/components/ui/logo.component';
import { SettingRow } from '../../components/setting-row.component';
import { useAboutViewModel } from './about.view-model';

export function AboutScreen(): ReactElement {
  const viewModel = useAboutViewModel();
  return (
    <Screen>
      <AppBar title="About Milepost" dismissal="back" />
      <ScreenContent reachesBottomEdge>
        <ListGroup>
          <ListRow
            leading={<Logo size={56} />}
            title="Milepost"
            subtitle={`Version ${viewModel.appVersion}`}
          />
          <SettingRow
            icon="shield-checkmark-outline"
            label="Privacy policy"
            trailingIcon="open-outline"
            onPress={viewModel.openPrivacyPolicy}
          />
        </ListGroup>
        <ListGroup title="Data credits">
          <ListRow
            title="Towns and postcodes"
            subtitle="From GeoNames, licensed under CC BY 4.0. The data has been modified for this app."
          />
          <SettingRow
            icon="globe-outline"
            label="GeoNames"
            trailingIcon="open-outline"
            onPress={viewModel.openGeoNames}
          />
          <SettingRow
            icon="document-text-outline"
            label="CC BY 4.0 licence"
            trailingIcon="open-outline"
            onPress={viewModel.openGeoNamesLicense}
          />
        </ListGroup>
        <ListGroup title="Type and icons">
          <ListRow
            title="Inter"
            subtitle="By The Inter Project Authors, under the SIL Open Font License 1.1."
          />
          <ListRow
            title="Ionicons"
            subtitle="By Ionic, under the MIT licence."
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
