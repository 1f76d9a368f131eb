import { ActionError } from '../../../core/errors';
import type { Stop } from '../../../domain/stop';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { openNavigation } from '../utils/navigation-links.util';
import { getPhoneUrl } from '../utils/phone-link.util';

interface StopLinks {
  navigateToStop: () => void;
  /** Null if the stop has no phone number. */
  callContact: (() => void) | null;
}

export function useStopLinks(stop: Stop): StopLinks {
  const session = useSession();
  const { links } = useServices();
  const phoneUrl = getPhoneUrl(stop.contactPhone);
  const navigation = useAction(() =>
    openNavigation(links, session.getDriver().preferredNavApp, stop.address),
  );
  const call = useAction((url: string) =>
    links.openURL(url).catch(() => {
      throw new ActionError(
        `Call not started. The number is ${stop.contactPhone}.`,
      );
    }),
  );
  return {
    navigateToStop: navigation.run,
    callContact: phoneUrl === null ? null : () => call.run(phoneUrl),
  };
}
