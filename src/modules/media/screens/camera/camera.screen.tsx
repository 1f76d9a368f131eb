import type { ReactElement } from 'react';
import { MAX_MEDIA_ITEM_COUNT } from '../../../../domain/media-item';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { useServices } from '../../../../shared/context/services.context';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import type { ScreenProps } from '../../../../shared/routes';
import { ThemeProvider } from '../../../../shared/theme/theme';
import { CameraStatusView } from '../../components/camera-status-view.component';
import { PhotoReview } from '../../components/photo-review.component';
import { ReviewButton } from '../../components/review-button.component';
import { ShutterBar } from '../../components/shutter-bar.component';
import { TorchButton } from '../../components/torch-button.component';
import { Viewfinder } from '../../components/viewfinder.component';
import { useTargetLabel } from '../../hooks/use-target-label.hook';
import { getLimitMessage } from '../../utils/media-item.util';
import { useCameraViewModel, type CameraViewModel } from './camera.view-model';

export function CameraScreen({
  route,
  navigation,
}: ScreenProps<'Camera'>): ReactElement {
  const viewModel = useCameraViewModel(route.params);
  const targetLabel = useTargetLabel(route.params);
  return (
    <ThemeProvider scheme="dark">
      <Screen>
        {viewModel.reviewIndex >= 0 ? (
          <PhotoReview
            drafts={viewModel.drafts}
            index={viewModel.reviewIndex}
            onSelect={viewModel.reviewDraft}
            onChangeCaption={viewModel.changeCaption}
            onRetake={viewModel.retakeDraft.run}
            // Going back would only close the review.
            onDone={() => navigation.pop()}
          />
        ) : (
          <>
            <AppBar
              title="Take photos"
              subtitle={targetLabel}
              dismissal="close"
              trailing={<TorchButton torch={viewModel.camera.torch} />}
            />
            {viewModel.hasUnsavedPhoto ? (
              <UnsavedPhotoView {...viewModel} />
            ) : (
              <CaptureView {...viewModel} />
            )}
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}

function CaptureView({
  camera,
  drafts,
  photoCount,
  isLimitReached,
  takePhoto,
  reviewDraft,
}: CameraViewModel): ReactElement {
  const { PhotoView } = useServices().camera;
  const navigation = useAppNavigation();
  // While there are drafts the viewfinder stays at the limit, so that one of them can be retaken.
  const status =
    isLimitReached && drafts.length === 0 ? 'photo-limit' : camera.status;
  if (status !== 'granted') {
    return <CameraStatusView status={status} onRetry={camera.checkAccess} />;
  }
  return (
    <>
      <Viewfinder
        hint={
          isLimitReached
            ? getLimitMessage('photo')
            : `${photoCount} of ${MAX_MEDIA_ITEM_COUNT} photos`
        }
      >
        <PhotoView {...camera.viewProps} />
      </Viewfinder>
      <ShutterBar
        capture={takePhoto}
        isDisabled={!camera.isReady || isLimitReached}
        leading={
          <ReviewButton
            drafts={drafts}
            isDisabled={takePhoto.isRunning}
            onPress={reviewDraft}
          />
        }
        trailing={
          drafts.length > 0 && (
            <Button label="Done" onPress={() => navigation.goBack()} />
          )
        }
      />
    </>
  );
}

function UnsavedPhotoView({
  retrySave,
  discardUnsavedPhoto,
}: CameraViewModel): ReactElement {
  return (
    <>
      <ScreenContent>
        <EmptyState
          icon="save-outline"
          tone="danger"
          title="Photo not saved"
          message="Your phone’s storage may be full. Leave Milepost open, free some space, then try again."
        >
          <Button
            label="Discard photo"
            variant="text"
            size="medium"
            onPress={discardUnsavedPhoto}
          />
        </EmptyState>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Try again"
          isLoading={retrySave.isRunning}
          onPress={retrySave.run}
        />
      </ScreenFooter>
    </>
  );
}
