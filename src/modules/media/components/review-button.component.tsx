import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../../shared/components/ui/icon.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { formatCount } from '../../../shared/utils/number-format.util';
import type { LocalMediaItem } from '../utils/media-item.util';
import { MediaThumbnail } from './media-thumbnail.component';

interface ReviewButtonProps {
  drafts: LocalMediaItem[];
  isDisabled: boolean;
  onPress: (draftId: string) => void;
}

/** The newest shot. Renders nothing before the first one. */
export function ReviewButton({
  drafts,
  isDisabled,
  onPress,
}: ReviewButtonProps): ReactElement | null {
  const newestDraft = drafts.at(-1);
  if (newestDraft === undefined) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Review ${formatCount(drafts.length, 'photo')}`}
      disabled={isDisabled}
      onPress={() => onPress(newestDraft.id)}
      style={styles.button}
    >
      <MediaThumbnail item={newestDraft}>
        <IconCircle name="pencil" tone="solid" diameter={24} />
      </MediaThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { width: 64 } });
