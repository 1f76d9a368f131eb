import type { ReactElement } from 'react';
import { Row } from '../layout/stack.component';
import { Icon } from '../ui/icon.component';
import { Text } from '../ui/text.component';

/** Says what a form still lacks, above the screen's fixed action. */
export function ActionHint({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" justify="center">
      <Icon name="information-circle-outline" size={18} color="warning" />
      <Text
        variant="caption"
        weight="medium"
        color="warning"
        accessibilityLiveRegion="polite"
        isShrinkable
      >
        {message}
      </Text>
    </Row>
  );
}
