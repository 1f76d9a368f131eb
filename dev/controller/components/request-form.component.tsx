import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

/** The values of a form's named controls. */
export type FormFields = Record<string, string>;

interface RequestFormProps {
  submitLabel: string;
  sendRequest: (fields: FormFields) => Promise<unknown>;
  className?: string;
  /** Without fields, the form is a secondary button. */
  children?: ReactNode;
}

/** Resets on success. On failure it keeps the input and shows the error. */
export function RequestForm({
  submitLabel,
  sendRequest,
  className,
  children,
}: RequestFormProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: sendRequest });
  return (
    <form
      className={className}
      onSubmit={event => {
        event.preventDefault();
        const form = event.currentTarget;
        mutate(Object.fromEntries(new FormData(form)) as FormFields, {
          onSuccess: () => form.reset(),
        });
      }}
    >
      {children}
      <button className={children ? 'primary' : undefined} disabled={isPending}>
        {submitLabel}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </form>
  );
}
