import type { ReactElement } from 'react';
import type { QueueEntry } from '../../../core/sync/queue-entry';
import { podCollection } from '../../../domain/pod';
import { useSession } from '../../context/session.context';
import { useAction } from '../../hooks/use-action.hook';
import { useConfirm } from '../feedback/confirm-dialog.component';
import { Row } from '../layout/stack.component';
import { Button } from '../ui/button.component';

/** Retry, and Discard after a confirmation. */
export function FailedEntryActions({
  entry,
}: {
  entry: QueueEntry;
}): ReactElement {
  const { queue, records } = useSession();
  const confirm = useConfirm();
  const retry = useAction(() => queue.retryEntry(entry.id));
  const discard = useAction(async () => {
    const isRefusalPhoto = records
      .getRecords(podCollection)
      .some(
        pod =>
          pod.deliveryOutcome === 'refused' && pod.photoKey === entry.uploadKey,
      );
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      title: 'Discard this update?',
      message: isRefusalPhoto
        ? 'This photo is your proof of a refused delivery. If you discard it, your controller will never get it.'
        : `“${entry.title}” will be removed from this phone, and will never be sent.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.removeEntry(entry.id);
    }
  });

  return (
    <Row gap="sm">
      <Button
        label="Discard"
        accessibilityLabel={`Discard ${entry.title}`}
        variant="secondary"
        size="medium"
        flex={1}
        onPress={discard.run}
      />
      {entry.failure?.reason !== 'file-missing' && (
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${entry.title}`}
          icon="refresh"
          variant="tinted"
          size="medium"
          flex={1}
          onPress={retry.run}
        />
      )}
    </Row>
  );
}
