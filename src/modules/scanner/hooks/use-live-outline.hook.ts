import { useEffect, useState, type RefObject } from 'react';
import type { DocumentCameraHandle } from '../../../core/interfaces/camera.interface';
import type { Quadrilateral, Size } from '../../../domain/quadrilateral';
import { useServices } from '../../../shared/context/services.context';
import { detectPageInFrame } from '../detection/detect-page';

export const MIN_IDLE_MS = 120;

interface LiveOutline {
  /** Fractions of `frameSize`. */
  corners: Quadrilateral;
  frameSize: Size;
}

/**
 * Looks for a page while `isEnabled`. It reads one frame at a time and then idles for at
 * least as long as the detection took, so a slow phone gets fewer outlines, not late taps.
 */
export function useLiveOutline(
  cameraRef: RefObject<DocumentCameraHandle | null>,
  isEnabled: boolean,
): LiveOutline | null {
  const { logger } = useServices();
  const [outline, setOutline] = useState<LiveOutline | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    async function detectNextFrame(): Promise<void> {
      const frame = await cameraRef.current?.readFrame();
      if (isStopped || frame === undefined) {
        return;
      }
      const startTime = Date.now();
      const corners = detectPageInFrame(frame);
      const { width, height } = frame;
      setOutline(corners && { corners, frameSize: { width, height } });
      scheduleDetection(Math.max(MIN_IDLE_MS, Date.now() - startTime));
    }

    function scheduleDetection(delayMs: number): void {
      timer = setTimeout(() => {
        detectNextFrame().catch(error =>
          logger.logError('Live page detection failed', error),
        );
      }, delayMs);
    }

    scheduleDetection(0);
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [cameraRef, isEnabled, logger]);

  return outline;
}
