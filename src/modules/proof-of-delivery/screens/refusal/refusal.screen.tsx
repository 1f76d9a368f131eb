import type { ReactElement } from 'react';
import { MAX_CAPTION_LENGTH } from '../../../../domain/fields';
import { ActionHint } from '../../../../shared/components/feedback/action-hint.component';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { Field } from '../../../../shared/components/form/field.component';
import { TextBox } from '../../../../shared/components/form/text-field.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import {
  Column,
  Row,
} from '../../../../shared/components/layout/stack.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { Chip } from '../../../../shared/components/ui/chip.component';
import type { ScreenProps } from '../../../../shared/routes';
import {
  applyCommonCaption,
  COMMON_CAPTIONS,
} from '../../utils/refusal-evidence.util';
import { RefusalPhotos } from '../../components/refusal-photos.component';
import { REFUSAL_LABEL } from '../../../bookings/utils/booking-text.util';
import { useRefusalViewModel } from './refusal.view-model';

export function RefusalScreen({
  route,
  navigation,
}: ScreenProps<'Refusal'>): ReactElement {
  const viewModel = useRefusalViewModel(route.params);
  const { missingMessage, submitRefusal } = viewModel;
  const appBar = (
    <AppBar
      title={REFUSAL_LABEL}
      subtitle={viewModel.targetLabel}
      dismissal="back"
    />
  );

  if (viewModel.isBookingCancelled) {
    return (
      <Screen>
        {appBar}
        <ScreenContent>
          <EmptyState
            icon="close-circle-outline"
            tone="danger"
            title="Nothing to record"
            message="Your controller has cancelled this booking. Your photos stay on it."
          />
        </ScreenContent>
        <ScreenFooter>
          <Button label="Back to booking" onPress={() => navigation.goBack()} />
        </ScreenFooter>
      </Screen>
    );
  }

  return (
    <Screen>
      {appBar}
      <ScreenContent>
        <Column gap="xl">
          <RefusalPhotos
            photos={viewModel.photos}
            selectedPhoto={viewModel.selectedPhoto}
            canTakePhoto={viewModel.canTakePhoto}
            onSelect={viewModel.selectPhoto}
            onTakePhoto={() => navigation.navigate('Camera', route.params)}
          />
          <CaptionField
            caption={viewModel.caption}
            onChange={viewModel.changeCaption}
          />
        </Column>
      </ScreenContent>
      <ScreenFooter>
        {missingMessage !== null && <ActionHint message={missingMessage} />}
        <Button
          label="Record refusal"
          variant="danger"
          isDisabled={missingMessage !== null}
          onPress={submitRefusal.run}
        />
      </ScreenFooter>
    </Screen>
  );
}

interface CaptionFieldProps {
  caption: string;
  onChange: (caption: string) => void;
}

function CaptionField({ caption, onChange }: CaptionFieldProps): ReactElement {
  return (
    <Field label="Caption">
      <Column gap="md">
        <Row gap="sm" isWrapping>
          {COMMON_CAPTIONS.map(commonCaption => (
            <Chip
              key={commonCaption}
              label={commonCaption}
              isSelected={caption.startsWith(commonCaption)}
              onPress={() =>
                onChange(applyCommonCaption(caption, commonCaption))
              }
            />
          ))}
        </Row>
        <TextBox
          label="Caption"
          placeholder="Or describe what happened"
          multiline
          maxLength={MAX_CAPTION_LENGTH}
          value={caption}
          onChangeText={onChange}
        />
      </Column>
    </Field>
  );
}
