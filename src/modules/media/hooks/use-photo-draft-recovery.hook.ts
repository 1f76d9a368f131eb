import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSession } from '../../../shared/context/session.context';
import { useErrorReporter } from '../../../shared/hooks/use-action.hook';
import { submitPhotoDrafts } from '../repositories/photo-draft.repository';

/** Queues the photos that were still drafts when the app last ended. */
export function usePhotoDraftRecovery(): void {
  const session = useSession();
  const reportError = useLatestCallback(useErrorReporter());
  useEffect(() => {
    submitPhotoDrafts(session).catch(reportError);
  }, [session, reportError]);
}
