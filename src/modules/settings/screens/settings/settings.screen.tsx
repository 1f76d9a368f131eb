import type { ReactElement } from 'react';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
} from '../../../../shared/components/layout/screen.component';
import { ListGroup } from '../../../../shared/components/ui/list-row.component';
import { AccountCard } from '../../components/account-card.component';
import { NavigationAppRow } from '../../components/navigation-app-row.component';
import { SettingRow } from '../../components/setting-row.component';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen(): ReactElement {
  const viewModel = useSettingsViewModel();
  const { driver, unsentCount, signOut } = viewModel;
  return (
    <Screen>
      <AppBar title="Settings" dismissal="back" />
      <ScreenContent reachesBottomEdge>
        <AccountCard driver={driver} email={viewModel.email} />
        <ListGroup title="Navigation app">
          {viewModel.navigationApps.map(app => (
            <NavigationAppRow
              key={app}
              app={app}
              isSelected={app === driver.preferredNavApp}
              onSelect={viewModel.selectNavigationApp.run}
            />
          ))}
        </ListGroup>
        <ListGroup title="This phone">
          <SettingRow
            icon={
              unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'
            }
            label="Offline manager"
            value={unsentCount > 0 ? `${unsentCount} not sent` : 'All sent'}
            valueColor={unsentCount > 0 ? 'warning' : 'textSecondary'}
            trailingIcon="chevron-forward"
            onPress={viewModel.openOfflineManager}
          />
          <SettingRow
            icon="information-circle-outline"
            label="About Milepost"
            trailingIcon="chevron-forward"
            onPress={viewModel.openAbout}
          />
        </ListGroup>
        <ListGroup title="Account">
          <SettingRow
            icon="log-out-outline"
            label={signOut.isRunning ? 'Signing out…' : 'Sign out'}
            onPress={signOut.run}
          />
          <SettingRow
            icon="trash-outline"
            label="Request data deletion"
            color="danger"
            trailingIcon="chevron-forward"
            onPress={viewModel.openDataDeletion}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
