import type { ReactElement } from 'react';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import {
  Column,
  Row,
} from '../../../../shared/components/layout/stack.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { useServices } from '../../../../shared/context/services.context';
import type { ScreenProps } from '../../../../shared/routes';
import { ThemeProvider } from '../../../../shared/theme/theme';
import { CameraStatusView } from '../../../media/components/camera-status-view.component';
import { ShutterBar } from '../../../media/components/shutter-bar.component';
import { TorchButton } from '../../../media/components/torch-button.component';
import { Viewfinder } from '../../../media/components/viewfinder.component';
import { useTargetLabel } from '../../../media/hooks/use-target-label.hook';
import { CornerEditor } from '../../components/corner-editor.component';
import { CropProgress } from '../../components/crop-progress.component';
import { PageOutline } from '../../components/page-outline.component';
import { useLiveOutline } from '../../hooks/use-live-outline.hook';
import {
  useScanViewModel,
  type ScanViewModel,
  type UnsavedScan,
} from './scan.view-model';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactElement {
  const viewModel = useScanViewModel(route.params);
  const targetLabel = useTargetLabel(route.params);
  return (
    <ThemeProvider scheme="dark">
      <Screen>
        {viewModel.scan ? (
          <AdjustView {...viewModel} scan={viewModel.scan} />
        ) : (
          <>
            <AppBar
              title="Scan document"
              subtitle={targetLabel}
              dismissal="close"
              trailing={<TorchButton torch={viewModel.camera.torch} />}
            />
            <CaptureView {...viewModel} />
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}

function CaptureView({
  camera,
  isLimitReached,
  capturePage,
}: ScanViewModel): ReactElement {
  const { DocumentView } = useServices().camera;
  const outline = useLiveOutline(
    camera.viewProps.ref,
    camera.isReady && !capturePage.isRunning,
  );
  const status = isLimitReached ? 'scan-limit' : camera.status;
  if (status !== 'granted') {
    return <CameraStatusView status={status} onRetry={camera.checkAccess} />;
  }
  return (
    <>
      <Viewfinder
        hint={
          outline
            ? 'Page found. Take the picture.'
            : 'Fit the whole page in view'
        }
      >
        <DocumentView {...camera.viewProps} />
        {outline && (
          <PageOutline
            corners={outline.corners}
            imageSize={outline.frameSize}
          />
        )}
      </Viewfinder>
      <ShutterBar capture={capturePage} isDisabled={!camera.isReady} />
    </>
  );
}

function AdjustView({
  scan,
  isWholePhoto,
  cropPercentage,
  adjustCorner,
  toggleWholePhoto,
  rotatePage,
  retakeScan,
  saveScan,
}: ScanViewModel & { scan: UnsavedScan }): ReactElement {
  return (
    <>
      <AppBar
        title="Adjust corners"
        subtitle={
          scan.source.detectedCorners
            ? 'Drag a corner to match the page'
            : 'No page found. Drag the corners.'
        }
        dismissal="close"
      />
      <Column isFlexible>
        <CornerEditor
          source={scan.source}
          corners={scan.corners}
          topLeftIndex={scan.topLeftIndex}
          onMoveCorner={adjustCorner}
        />
        <Row justify="space-evenly" isWrapping>
          <Button
            label={isWholePhoto ? 'Reset corners' : 'Use whole photo'}
            icon={isWholePhoto ? 'contract-outline' : 'expand-outline'}
            variant="text"
            size="medium"
            isDisabled={saveScan.isRunning}
            onPress={toggleWholePhoto}
          />
          <Button
            label="Rotate"
            icon="reload-outline"
            variant="text"
            size="medium"
            isDisabled={saveScan.isRunning}
            onPress={rotatePage}
          />
        </Row>
        {saveScan.isRunning && <CropProgress percentage={cropPercentage} />}
      </Column>
      <ScreenFooter>
        <Row gap="sm">
          <Button
            label="Retake"
            variant="secondary"
            flex={2}
            isDisabled={saveScan.isRunning}
            onPress={retakeScan}
          />
          <Button
            label="Save scan"
            icon="checkmark"
            flex={3}
            isLoading={saveScan.isRunning}
            onPress={() => saveScan.run(scan)}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
