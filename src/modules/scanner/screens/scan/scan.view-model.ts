import { useState } from 'react';
import type { DocumentCameraHandle } from '../../../../core/interfaces/camera.interface';
import type { MediaItem } from '../../../../domain/media-item';
import type { Point, Quadrilateral } from '../../../../domain/quadrilateral';
import { showToast } from '../../../../shared/components/feedback/toast.component';
import { useServices } from '../../../../shared/context/services.context';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard.hook';
import { useBookingMedia } from '../../../media/hooks/use-booking-media.hook';
import {
  useCameraSession,
  type CameraSession,
} from '../../../media/hooks/use-camera-session.hook';
import {
  addMediaItem,
  createMediaItem,
  type MediaTarget,
} from '../../../media/repositories/media-item.repository';
import { isLimitReached } from '../../../media/utils/media-item.util';
import { JPEG_QUALITY } from '../../../media/utils/photo-encoding.util';
import { cropPage } from '../../crop/crop-page';
import {
  INSET_CORNERS,
  moveCorner,
  rotateCorners,
  WHOLE_PHOTO_CORNERS,
} from '../../utils/page-corners.util';
import { readScanSource, type ScanSource } from '../../utils/scan-source.util';

export interface UnsavedScan {
  item: MediaItem;
  source: ScanSource;
  corners: Quadrilateral;
  /** The index in `corners` of the saved page's top left corner. */
  topLeftIndex: number;
}

export interface ScanViewModel {
  camera: CameraSession<DocumentCameraHandle>;
  isLimitReached: boolean;
  /** Null while the viewfinder shows. */
  scan: UnsavedScan | null;
  isWholePhoto: boolean;
  cropPercentage: number;
  capturePage: Action;
  adjustCorner: (cornerIndex: number, corner: Point) => void;
  /** Switches between the whole photo and the initial corners. */
  toggleWholePhoto: () => void;
  /** Makes the next edge clockwise the top of the page. */
  rotatePage: () => void;
  retakeScan: () => void;
  saveScan: Action<[scan: UnsavedScan]>;
}

export function useScanViewModel(target: MediaTarget): ScanViewModel {
  const { files, haptics, imageProcessor } = useServices();
  const session = useSession();
  const navigation = useAppNavigation();
  const items = useBookingMedia(target.bookingId);
  const camera = useCameraSession<DocumentCameraHandle>();
  const [scan, setScan] = useState<UnsavedScan | null>(null);
  const [cropPercentage, setCropPercentage] = useState(0);
  const isWholePhoto = scan?.corners === WHOLE_PHOTO_CORNERS;

  const capturePage = useAction(async () => {
    const item = createMediaItem(session.driverId, 'document', target);
    const source = await camera.capturePhoto(readScanSource);
    setScan({
      item,
      source,
      corners: getInitialCorners(source),
      topLeftIndex: 0,
    });
  });

  const saveScan = useAction(async (unsavedScan: UnsavedScan) => {
    const { item, source, topLeftIndex } = unsavedScan;
    const corners = rotateCorners(unsavedScan.corners, topLeftIndex);
    setCropPercentage(0);
    const page = await cropPage(source.image, corners, fraction =>
      setCropPercentage(Math.round(fraction * 100)),
    );
    const jpegBytes = await imageProcessor.encodeJpeg(page, JPEG_QUALITY);
    await addMediaItem(session, files, item, jpegBytes);
    haptics.playEffect('success');
    showToast('Scan added');
    if (navigation.isFocused()) {
      closeScreen();
    } else {
      setScan(null);
    }
  });

  // A save that has started continues after the screen closes.
  const closeScreen = useDiscardGuard(
    capturePage.isRunning || (scan !== null && !saveScan.isRunning),
    {
      title: 'Discard this scan?',
      message: 'It hasn’t been saved to the booking.',
    },
  );

  function updateCorners(
    getCorners: (current: UnsavedScan) => Quadrilateral,
  ): void {
    setScan(current => current && { ...current, corners: getCorners(current) });
  }

  return {
    camera,
    isLimitReached: isLimitReached(items, 'document'),
    scan,
    isWholePhoto,
    cropPercentage,
    capturePage,
    adjustCorner: (cornerIndex, corner) =>
      updateCorners(({ corners }) => moveCorner(corners, cornerIndex, corner)),
    toggleWholePhoto: () =>
      updateCorners(({ source }) =>
        isWholePhoto ? getInitialCorners(source) : WHOLE_PHOTO_CORNERS,
      ),
    rotatePage: () =>
      setScan(
        current =>
          current && {
            ...current,
            topLeftIndex: (current.topLeftIndex + 1) % 4,
          },
      ),
    retakeScan: () => setScan(null),
    saveScan,
  };
}

function getInitialCorners(source: ScanSource): Quadrilateral {
  return source.detectedCorners ?? INSET_CORNERS;
}
