import { useEffect, useState, type ReactElement } from 'react';
import type { AllowedMilestone } from '../../../../../domain/booking-progress';
import { SECOND_MS } from '../../../../../domain/duration';
import { MILESTONE_LABELS } from '../../../../../domain/milestone';
import { Button } from '../../../../../shared/components/ui/button.component';
import { useRegisterJourney } from '../../../../journeys/hooks/use-register-journey.hook';
import { useControllerThread } from '../../../hooks/use-controller-thread.hook';
import { useMilestoneAction } from '../../../hooks/use-milestone-action.hook';
import { useOfferResponse } from '../../../hooks/use-offer-response.hook';
import { getClosingTime } from '../../../utils/booking-order.util';
import type { LocalBooking } from '../../../utils/local-booking.util';

const DOUBLE_TAP_GUARD_MS = SECOND_MS;

interface ActionProps {
  booking: LocalBooking;
}

/** The one thing to do next with a booking in its present state. */
export function PrimaryAction({ booking }: ActionProps): ReactElement {
  const { acceptOffer } = useOfferResponse(booking);
  const messageController = useControllerThread(booking);
  if (booking.nextMilestone) {
    return (
      <MilestoneButton booking={booking} milestone={booking.nextMilestone} />
    );
  }
  switch (booking.status) {
    case 'offered':
      return <Button label="Accept" flex={1} onPress={acceptOffer.run} />;
    case 'completed':
      return <RegisterJourneyButton booking={booking} />;
    default:
      return (
        <Button
          label="Message controller"
          flex={1}
          onPress={messageController}
        />
      );
  }
}

function MilestoneButton({
  booking,
  milestone,
}: ActionProps & { milestone: AllowedMilestone }): ReactElement {
  const { run } = useMilestoneAction(booking.id, milestone);
  const label =
    milestone.type === 'pod'
      ? 'Take signature'
      : MILESTONE_LABELS[milestone.type];
  return <Button label={label} flex={1} onPress={run} />;
}

/** It appears where the signature's Accept button was, so it starts disabled after a completion. */
function RegisterJourneyButton({ booking }: ActionProps): ReactElement {
  const registerJourney = useRegisterJourney();
  const [isGuarded, setIsGuarded] = useState(
    () => Date.now() - getClosingTime(booking).getTime() < DOUBLE_TAP_GUARD_MS,
  );
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      label="Register journey"
      flex={1}
      isDisabled={isGuarded}
      isLoading={registerJourney.isRunning}
      onPress={registerJourney.run}
    />
  );
}
