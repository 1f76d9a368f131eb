import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Column } from '../layout/stack.component';
import { IconCircle, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Fills the free space with an explanation. `children` are the buttons that lead on from it. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} tone={tone} diameter={88} />
      <Column gap="sm">
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  actions: { minWidth: 220, gap: spacing.sm, paddingTop: spacing.sm },
});
