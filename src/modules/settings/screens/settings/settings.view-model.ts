import type { Driver, NavigationApp } from '../../../../domain/driver';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useDriver } from '../../../../shared/hooks/use-records.hook';
import { useUnsentCounts } from '../../../../shared/hooks/use-sync.hook';
import { getSupportedNavigationApps } from '../../../bookings/utils/navigation-links.util';
import { useSignOut } from '../../hooks/use-sign-out.hook';
import { setPreferredNavigationApp } from '../../repositories/account.repository';

interface SettingsViewModel {
  driver: Driver;
  email: string;
  navigationApps: NavigationApp[];
  unsentCount: number;
  selectNavigationApp: Action<[NavigationApp]>;
  signOut: Action;
  openOfflineManager: () => void;
  openAbout: () => void;
  openDataDeletion: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const session = useSession();
  const navigation = useAppNavigation();
  return {
    driver: useDriver(),
    email: session.email,
    navigationApps: getSupportedNavigationApps(),
    unsentCount: useUnsentCounts().unsentCount,
    selectNavigationApp: useAction((app: NavigationApp) =>
      setPreferredNavigationApp(session, app),
    ),
    signOut: useSignOut(),
    openOfflineManager: () => navigation.navigate('OfflineManager'),
    openAbout: () => navigation.navigate('About'),
    openDataDeletion: () => navigation.navigate('DataDeletion'),
  };
}
