import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../../shared/components/feedback/empty-state.component';
import {
  ScreenContent,
  ScreenFooter,
} from '../../../shared/components/layout/screen.component';
import { Column } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import { useServices } from '../../../shared/context/services.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { useColors } from '../../../shared/theme/theme';
import type { CameraStatus } from '../hooks/use-camera-session.hook';
import { getLimitMessage } from '../utils/media-item.util';

const EXPLANATIONS = {
  denied: {
    icon: 'camera-outline',
    tone: 'warning',
    title: 'Camera access is off',
    message:
      'Allow Milepost to use the camera in your phone’s settings, then come back here.',
  },
  'no-camera': {
    icon: 'videocam-off-outline',
    tone: 'neutral',
    title: 'No camera found',
    message:
      'This phone has no back camera that Milepost can use. Message your controller if the booking needs a picture.',
  },
  error: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'The camera stopped',
    message: 'Another app may be using it. Close that app and try again.',
  },
  'photo-limit': {
    icon: 'images-outline',
    tone: 'warning',
    title: 'Photo limit reached',
    message: getLimitMessage('photo'),
  },
  'scan-limit': {
    icon: 'documents-outline',
    tone: 'warning',
    title: 'Scan limit reached',
    message: getLimitMessage('document'),
  },
} as const;

interface CameraStatusViewProps {
  status: Exclude<CameraStatus, 'granted'> | 'photo-limit' | 'scan-limit';
  onRetry: () => void;
}

/** Replaces the viewfinder and its controls with the reason and a way forward. */
export function CameraStatusView({
  status,
  onRetry,
}: CameraStatusViewProps): ReactElement {
  const { links } = useServices();
  const colors = useColors();
  const navigation = useAppNavigation();
  const openSettings = useAction(() => links.openSettings());

  if (status === 'checking') {
    return (
      <Column justify="center" isFlexible>
        <ActivityIndicator
          size="large"
          color={colors.textSecondary}
          aria-label="Starting the camera"
        />
      </Column>
    );
  }

  function renderAction(): ReactElement {
    switch (status) {
      case 'denied':
        return <Button label="Open settings" onPress={openSettings.run} />;
      case 'error':
        return <Button label="Try again" onPress={onRetry} />;
      default:
        return <Button label="Go back" onPress={() => navigation.goBack()} />;
    }
  }

  return (
    <>
      <ScreenContent>
        <EmptyState {...EXPLANATIONS[status]} />
      </ScreenContent>
      <ScreenFooter>{renderAction()}</ScreenFooter>
    </>
  );
}
