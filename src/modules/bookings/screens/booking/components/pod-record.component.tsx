import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pod } from '../../../../../domain/pod';
import { Banner } from '../../../../../shared/components/feedback/banner.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import { spacing } from '../../../../../shared/theme/tokens';
import { SignatureImage } from './signature-image.component';

/** The signature and remarks of a delivery, or the reason for its refusal. */
export function PodRecord({ pod }: { pod: Pod }): ReactElement {
  const isSigned = pod.deliveryOutcome === 'signed';
  return (
    <View style={styles.record}>
      {isSigned && (
        <>
          <SignatureImage
            bookingId={pod.bookingId}
            signatureKey={pod.signatureKey}
            signerName={pod.signerName}
          />
          <Text variant="caption" color="textSecondary">
            Printed name: {pod.signerName}
          </Text>
        </>
      )}
      {pod.caption !== '' && (
        <Banner
          tone="warning"
          icon={isSigned ? 'create-outline' : 'alert-circle'}
          title={isSigned ? 'Remarks' : 'Reason'}
          message={pod.caption}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  record: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
