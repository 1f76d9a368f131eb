import { useEffect } from 'react';
import { useServices } from '../../../shared/context/services.context';
import { useForegroundEffect } from '../../../shared/hooks/use-foreground-effect.hook';
import { reconcileTracking } from '../background-tracking';

/** Initialises the location service, and checks its status at launch and on each return to the foreground. */
export function useTrackingLifecycle(): void {
  const services = useServices();

  useEffect(() => {
    services.location.initialize().then(
      () => reconcileTracking(services),
      error => services.logger.logError('Cannot initialise location', error),
    );
  }, [services]);

  useForegroundEffect(() => void reconcileTracking(services));
}
