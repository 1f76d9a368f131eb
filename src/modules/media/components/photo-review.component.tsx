import { useState, type ReactElement } from 'react';
import { MAX_CAPTION_LENGTH } from '../../../domain/fields';
import { TextField } from '../../../shared/components/form/text-field.component';
import { AppBar } from '../../../shared/components/layout/app-bar.component';
import { ScreenFooter } from '../../../shared/components/layout/screen.component';
import { Row } from '../../../shared/components/layout/stack.component';
import { Button } from '../../../shared/components/ui/button.component';
import type { LocalMediaItem } from '../utils/media-item.util';
import { MediaPager, PagerButtons } from './media-pager.component';

interface PhotoReviewProps {
  drafts: LocalMediaItem[];
  index: number;
  onSelect: (draftId: string) => void;
  onChangeCaption: (draftId: string, caption: string) => void;
  onRetake: (draftId: string) => void;
  onDone: () => void;
}

export function PhotoReview({
  drafts,
  index,
  onSelect,
  onChangeCaption,
  onRetake,
  onDone,
}: PhotoReviewProps): ReactElement {
  const draft = drafts[index];
  const pagerProps = { items: drafts, index, onSelect };
  return (
    <>
      <AppBar
        title="Review"
        subtitle={`Photo ${index + 1} of ${drafts.length}`}
        dismissal="back"
        trailing={<PagerButtons {...pagerProps} />}
      />
      <MediaPager {...pagerProps} />
      <ScreenFooter>
        <CaptionField
          key={draft.id}
          initialCaption={draft.caption}
          onChange={caption => onChangeCaption(draft.id, caption)}
        />
        <Row gap="sm">
          <Button
            label="Retake"
            variant="secondary"
            flex={2}
            onPress={() => onRetake(draft.id)}
          />
          <Button label="Done" icon="checkmark" flex={3} onPress={onDone} />
        </Row>
      </ScreenFooter>
    </>
  );
}

interface CaptionFieldProps {
  initialCaption: string;
  onChange: (caption: string) => void;
}

/** Holds its own text, because the stored caption is trimmed. */
function CaptionField({
  initialCaption,
  onChange,
}: CaptionFieldProps): ReactElement {
  const [text, setText] = useState(initialCaption);
  return (
    <TextField
      label="Caption (optional)"
      placeholder="What does this photo show?"
      maxLength={MAX_CAPTION_LENGTH}
      returnKeyType="done"
      value={text}
      onChangeText={newText => {
        setText(newText);
        onChange(newText);
      }}
    />
  );
}
