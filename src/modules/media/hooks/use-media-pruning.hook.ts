import { useEffect, useReducer } from 'react';
import { getMediaDirectory } from '../../../core/utils/media-path.util';
import { MINUTE_MS } from '../../../domain/duration';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useForegroundEffect } from '../../../shared/hooks/use-foreground-effect.hook';
import { pruneMediaFiles } from '../repositories/media-pruning.repository';

/** A file is written before its record. Only files that were listed this long ago are pruned, so no save is in progress. */
export const PRUNING_DELAY_MS = MINUTE_MS;

/** Removes unreferenced media files after launch and after each return to the foreground. */
export function useMediaPruning(): void {
  const { files, logger } = useServices();
  const session = useSession();
  const [runCount, startRun] = useReducer((count: number) => count + 1, 0);
  useForegroundEffect(startRun);

  useEffect(() => {
    const listing = files
      .listFileNames(getMediaDirectory(session.driverId))
      .catch(error => {
        logger.logError('Cannot list the media files', error);
        return [];
      });
    const timer = setTimeout(() => {
      listing
        .then(fileNames => pruneMediaFiles(session, files, fileNames))
        .catch(error => logger.logError('Cannot prune the media files', error));
    }, PRUNING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [session, files, logger, runCount]);
}
