import type { ReactElement } from 'react';
import { Banner } from '../../../../shared/components/feedback/banner.component';
import { ControlledTextField } from '../../../../shared/components/form/text-field.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Row } from '../../../../shared/components/layout/stack.component';
import { Button } from '../../../../shared/components/ui/button.component';
import type { ScreenProps } from '../../../../shared/routes';
import { SignaturePad } from '../../components/signature-pad.component';
import { useSignatureViewModel } from './signature.view-model';

export function SignatureScreen({
  route,
}: ScreenProps<'Signature'>): ReactElement {
  const viewModel = useSignatureViewModel(route.params);
  return (
    <Screen>
      <AppBar
        title="Sign for delivery"
        subtitle={viewModel.subtitle}
        dismissal="close"
      />
      <ScreenContent>
        {viewModel.isCancelled && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message="Your controller has cancelled this booking."
          />
        )}
        <ControlledTextField
          control={viewModel.control}
          name="signerName"
          label="Printed name"
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            viewModel.isNameEmpty && (
              <Button
                label="Use contact"
                variant="text"
                size="medium"
                onPress={viewModel.fillContactName}
              />
            )
          }
        />
        <SignaturePad
          segments={viewModel.segments}
          hint={viewModel.padHint}
          onSegmentEnd={viewModel.addSegment}
        />
        {viewModel.areRemarksVisible ? (
          <ControlledTextField
            control={viewModel.control}
            name="caption"
            label="Remarks"
            placeholder="Damage or shortage"
            autoFocus
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
        ) : (
          <Button
            label="Add remarks"
            icon="add"
            variant="tinted"
            size="medium"
            onPress={viewModel.showRemarks}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Row gap="sm" align="stretch">
          <Button
            label="Clear"
            variant="secondary"
            flex={1}
            isDisabled={viewModel.segments.length === 0}
            onPress={viewModel.clearSignature}
          />
          <Button
            label="Accept"
            icon="checkmark"
            flex={2}
            isDisabled={!viewModel.canAccept}
            isLoading={viewModel.acceptSignature.isRunning}
            onPress={viewModel.acceptSignature.run}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
