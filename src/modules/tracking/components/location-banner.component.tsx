import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components/feedback/banner.component';
import { useServices } from '../../../shared/context/services.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { LOCATION_PROBLEM_TEXTS } from '../location-problem.constant';
import type { TrackerState } from '../tracker';

/** Names the device setting that prevents or degrades tracking, and opens it. */
export function LocationBanner({
  state: { isOn, isPrecise, problem },
}: {
  state: TrackerState;
}): ReactElement | null {
  const { links, location } = useServices();
  const openSettings = useAction(() =>
    problem === 'location-off'
      ? location.openLocationSettings()
      : links.openSettings(),
  );
  const action = { label: 'Settings', onPress: openSettings.run };

  if (problem) {
    return (
      <Banner
        tone="danger"
        icon="location-outline"
        {...LOCATION_PROBLEM_TEXTS[problem]}
        action={action}
      />
    );
  }
  if (isOn && !isPrecise) {
    return (
      <Banner
        tone="warning"
        icon="locate-outline"
        title="Precise location is off"
        message="The company sees only roughly where you are."
        action={action}
      />
    );
  }
  return null;
}
