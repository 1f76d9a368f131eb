import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  NAVIGATION_APP_LABELS,
  type NavigationApp,
} from '../../../domain/driver';
import type { IconName } from '../../../shared/components/ui/icon.component';
import { useServices } from '../../../shared/context/services.context';
import { useForegroundEffect } from '../../../shared/hooks/use-foreground-effect.hook';
import { isNavigationAppInstalled } from '../../bookings/utils/navigation-links.util';
import { SettingRow } from './setting-row.component';

const APP_ICONS: Record<NavigationApp, IconName> = {
  system: 'map-outline',
  google: 'logo-google',
  waze: 'navigate-outline',
  apple: 'logo-apple',
};

interface NavigationAppRowProps {
  app: NavigationApp;
  isSelected: boolean;
  onSelect: (app: NavigationApp) => void;
}

export function NavigationAppRow({
  app,
  isSelected,
  onSelect,
}: NavigationAppRowProps): ReactElement {
  const { links } = useServices();
  const { data: isInstalled, refetch } = useQuery({
    queryKey: ['navigation-app-installed', app],
    queryFn: () => isNavigationAppInstalled(links, app),
  });
  useForegroundEffect(() => void refetch());
  return (
    <SettingRow
      icon={APP_ICONS[app]}
      label={NAVIGATION_APP_LABELS[app]}
      value={isInstalled === false ? 'Not installed' : undefined}
      isSelected={isSelected}
      onPress={() => onSelect(app)}
    />
  );
}
