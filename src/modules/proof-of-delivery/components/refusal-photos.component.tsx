import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components/feedback/banner.component';
import { Field } from '../../../shared/components/form/field.component';
import { Column } from '../../../shared/components/layout/stack.component';
import { Icon, IconCircle } from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';
import { formatTime } from '../../../shared/utils/date-format.util';
import { MediaThumbnail } from '../../media/components/media-thumbnail.component';
import { ThumbnailGrid } from '../../media/components/thumbnail-grid.component';
import {
  getLimitMessage,
  type LocalMediaItem,
} from '../../media/utils/media-item.util';

interface RefusalPhotosProps {
  photos: LocalMediaItem[];
  selectedPhoto: LocalMediaItem | undefined;
  canTakePhoto: boolean;
  onSelect: (photoId: string) => void;
  onTakePhoto: () => void;
}

export function RefusalPhotos({
  photos,
  selectedPhoto,
  canTakePhoto,
  onSelect,
  onTakePhoto,
}: RefusalPhotosProps): ReactElement {
  const styles = useStyles();
  if (photos.length === 0) {
    return (
      <Field label="Photo">
        <Touchable
          aria-label="Take a photo"
          onPress={onTakePhoto}
          style={[styles.cameraTile, styles.wideTile]}
        >
          <IconCircle name="camera" tone="solid" diameter={48} />
          <Text variant="heading" color="primary">
            Take a photo
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            Show the gate, the door or the goods.
          </Text>
        </Touchable>
      </Field>
    );
  }
  return (
    <Field label="Photo">
      <Column gap="sm">
        {!canTakePhoto && (
          <Banner
            tone="warning"
            icon="images-outline"
            message={`${getLimitMessage('photo')} Choose one of them.`}
          />
        )}
        <ThumbnailGrid columnCount={canTakePhoto ? 3 : 5}>
          {photos.map(photo => (
            <Touchable
              key={photo.id}
              role="radio"
              aria-label={`Photo from ${formatTime(photo.takenAt)}`}
              aria-checked={photo === selectedPhoto}
              onPress={() => onSelect(photo.id)}
            >
              <MediaThumbnail item={photo} isSelected={photo === selectedPhoto}>
                {photo === selectedPhoto && (
                  <IconCircle name="checkmark" tone="solid" diameter={26} />
                )}
              </MediaThumbnail>
            </Touchable>
          ))}
          {canTakePhoto && (
            <Touchable
              aria-label="Add photo"
              onPress={onTakePhoto}
              style={[styles.cameraTile, styles.squareTile]}
            >
              <Icon name="camera" size={26} color="primary" />
              <Text
                variant="small"
                weight="semibold"
                color="primary"
                align="center"
              >
                Add photo
              </Text>
            </Touchable>
          )}
        </ThumbnailGrid>
      </Column>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  cameraTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  wideTile: { padding: spacing.lg },
  squareTile: { width: '100%', aspectRatio: 1 },
}));
