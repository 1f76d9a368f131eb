import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '../../../../../shared/components/ui/text.component';
import { useServices } from '../../../../../shared/context/services.context';
import { createStyleHook, useColors } from '../../../../../shared/theme/theme';
import { radii, spacing } from '../../../../../shared/theme/tokens';
import { useMediaFile } from '../../../../media/hooks/use-media-file.hook';

interface SignatureImageProps {
  bookingId: string;
  signatureKey: string;
  signerName: string;
}

export function SignatureImage({
  bookingId,
  signatureKey,
  signerName,
}: SignatureImageProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { files } = useServices();
  const { status, localPath } = useMediaFile(bookingId, signatureKey);
  const { data: svg, isError } = useQuery({
    queryKey: ['signature', localPath],
    queryFn: () => files.readText(localPath),
    enabled: status === 'available',
  });

  if (svg !== undefined) {
    return (
      <View
        accessible
        role="img"
        aria-label={`Signature of ${signerName}`}
        style={styles.frame}
      >
        <SvgXml xml={svg} width="100%" height="100%" />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {status === 'unavailable' || isError ? (
        <Text variant="caption" color="inkSecondary" align="center">
          This signature isn’t on your phone. Loading it needs signal.
        </Text>
      ) : (
        <ActivityIndicator
          aria-label="Loading the signature"
          color={colors.inkSecondary}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    justifyContent: 'center',
    height: 120,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.paper,
  },
}));
