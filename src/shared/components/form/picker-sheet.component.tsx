import type { PropsWithChildren, ReactElement } from 'react';
import { Sheet } from '../feedback/sheet.component';
import { Row } from '../layout/stack.component';
import { Button } from '../ui/button.component';
import { Text } from '../ui/text.component';

interface PickerSheetProps {
  title: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Presents a picker that has no dialog of its own. */
export function PickerSheet({
  title,
  onConfirm,
  onDismiss,
  children,
}: PropsWithChildren<PickerSheetProps>): ReactElement {
  return (
    <Sheet
      onDismiss={onDismiss}
      actions={
        <Row gap="sm">
          <Button
            label="Cancel"
            variant="secondary"
            flex={1}
            onPress={onDismiss}
          />
          <Button label="Done" flex={1} onPress={onConfirm} />
        </Row>
      }
    >
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children}
    </Sheet>
  );
}
