import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../ui/button.component';
import { IconCircle, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';
import { Sheet } from './sheet.component';

export interface ConfirmOptions {
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for an explanation. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns the function that asks the driver a question and resolves with the answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}

/** Shows questions one at a time, in the order in which they were asked. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(options => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setRequests(current => [...current, { ...options, resolve }]),
    );
  }, []);
  const request = requests.at(0);

  function answerRequest(isConfirmed: boolean): void {
    setRequests(current => current.filter(other => other !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog options={request} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  options,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const {
    title,
    message,
    icon,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = options;
  return (
    <Sheet
      onDismiss={() => onAnswer(false)}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {/* Cancel is lowest, where a screen's fixed action was, so a double tap confirms nothing. */}
          {cancelLabel !== null && (
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          )}
        </>
      }
    >
      {icon && (
        <IconCircle
          name={icon}
          tone={isDestructive ? 'danger' : 'primary'}
          diameter={52}
        />
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
