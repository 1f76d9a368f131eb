import { useState } from 'react';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { useSessionQuery } from '../../../shared/hooks/use-session-query.hook';
import { getTracker, TRACKER_TOPIC, type TrackerState } from '../tracker';

interface TrackingSwitch {
  state: TrackerState;
  isBusy: boolean;
  isDisclosureOpen: boolean;
  toggleTracking: () => void;
  openDisclosure: () => void;
  acceptDisclosure: () => void;
  closeDisclosure: () => void;
}

export function useTrackingSwitch(): TrackingSwitch {
  const tracker = getTracker(useServices(), useSession());
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const state = useSessionQuery(
    TRACKER_TOPIC,
    () => tracker.state,
    currentState => currentState,
  );

  const toggleAction = useAction(async () => {
    if (state.isOn) {
      await tracker.switchOff();
    } else if (await tracker.needsDisclosure()) {
      setIsDisclosureOpen(true);
    } else {
      await tracker.switchOn();
    }
  });

  const acceptAction = useAction(() => {
    setIsDisclosureOpen(false);
    return tracker.switchOn();
  });

  return {
    state,
    isBusy: toggleAction.isRunning || acceptAction.isRunning,
    isDisclosureOpen,
    toggleTracking: toggleAction.run,
    openDisclosure: () => setIsDisclosureOpen(true),
    acceptDisclosure: acceptAction.run,
    closeDisclosure: () => setIsDisclosureOpen(false),
  };
}
