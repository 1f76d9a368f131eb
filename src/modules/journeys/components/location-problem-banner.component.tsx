import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { LocationStatus } from '../../../core/interfaces/location.interface';
import { Banner } from '../../../shared/components/feedback/banner.component';
import { useServices } from '../../../shared/context/services.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { useForegroundEffect } from '../../../shared/hooks/use-foreground-effect.hook';

const MESSAGES = {
  'location-off': 'Location is off. Turn it on, or type where you’re starting.',
  denied: 'Allow location, or type where you’re starting.',
  'no-position': 'No position yet. Retry, or type where you’re starting.',
};

/** Explains why the current position could not be used as the origin. */
export function LocationProblemBanner({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement | null {
  const { links, location } = useServices();
  const { data: problem, refetch } = useQuery({
    queryKey: ['journeyLocationProblem'],
    queryFn: async () => getLocationProblem(await location.getStatus()),
  });
  useForegroundEffect(() => void refetch());
  const openSettings = useAction(() =>
    problem === 'denied'
      ? links.openSettings()
      : location.openLocationSettings(),
  );
  if (problem === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="locate-outline"
      message={MESSAGES[problem]}
      action={
        problem === 'no-position'
          ? { label: 'Retry', onPress: onRetry }
          : { label: 'Settings', onPress: openSettings.run }
      }
    />
  );
}

function getLocationProblem(status: LocationStatus): keyof typeof MESSAGES {
  if (!status.isLocationOn) {
    return 'location-off';
  }
  return status.permission === 'none' ? 'denied' : 'no-position';
}
