import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Column, Row } from '../layout/stack.component';
import { Card, Divider } from './card.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface SummaryProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Truncates the title and the subtitle. They wrap by default. */
  lineLimit?: number;
}

/** A title and subtitle between an icon and an accessory, without padding. */
export function Summary({
  title,
  subtitle,
  leading,
  trailing,
  lineLimit,
}: SummaryProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column isFlexible>
        <Text variant="heading" numberOfLines={lineLimit}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={lineLimit}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

interface ListRowProps extends SummaryProps {
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A padded `Summary` for a `ListGroup`. */
export function ListRow({
  onPress,
  accessibilityLabel,
  ...summaryProps
}: ListRowProps): ReactElement {
  const summary = <Summary {...summaryProps} />;
  if (onPress === undefined) {
    return <View style={styles.row}>{summary}</View>;
  }
  const defaultLabel = [summaryProps.title, summaryProps.subtitle]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={accessibilityLabel ?? defaultLabel}
      onPress={onPress}
      style={styles.row}
    >
      {summary}
    </Touchable>
  );
}

/** A card of rows with dividers between them, under an optional section title. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="md">
      {title !== undefined && <SectionTitle title={title} />}
      <Card layout="flush">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.sectionTitle}>
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  sectionTitle: { paddingTop: spacing.sm },
});
