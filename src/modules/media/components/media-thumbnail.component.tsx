import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/ui/icon.component';
import { createStyleHook, useColors } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useMediaFile } from '../hooks/use-media-file.hook';
import type { LocalMediaItem } from '../utils/media-item.util';

interface MediaThumbnailProps {
  item: LocalMediaItem;
  isSelected?: boolean;
}

/** A square as wide as its parent. `children` are a badge in its bottom right corner. */
export function MediaThumbnail({
  item,
  isSelected,
  children,
}: PropsWithChildren<MediaThumbnailProps>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { status, uri } = useMediaFile(item.bookingId, item.remoteKey);
  return (
    <View style={styles.thumbnail}>
      {status === 'loading' && (
        <ActivityIndicator color={colors.textSecondary} aria-hidden />
      )}
      {status === 'unavailable' && (
        <Icon
          name={
            item.syncState === 'synced'
              ? 'cloud-offline-outline'
              : 'image-outline'
          }
          size={24}
        />
      )}
      {uri !== null && (
        <Image
          testID="thumbnail-image"
          source={{ uri }}
          // Android then decodes at the size of the view, as iOS always does.
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.border, isSelected && styles.selectedBorder]} />
      <View style={styles.badge}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  thumbnail: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  selectedBorder: { borderWidth: 3, borderColor: colors.primary },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
