import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { AuthProblem } from '../../../../core/errors';
import { useServices } from '../../../../shared/context/services.context';
import type { Action } from '../../../../shared/hooks/use-action.hook';
import {
  resetPasswordSchema,
  type ResetPasswordValues,
} from '../../auth-form.schema';
import { useAuthAction } from '../../hooks/use-auth-action.hook';

interface ResetPasswordViewModel {
  control: Control<ResetPasswordValues>;
  problem: AuthProblem | null;
  /** The address for which a link was requested, or null before that. */
  recipientEmail: string | null;
  sendLink: Action;
}

export function useResetPasswordViewModel(
  initialEmail: string,
): ResetPasswordViewModel {
  const { auth } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const form = useForm({
    resolver: standardSchemaResolver(resetPasswordSchema),
    defaultValues: { email: initialEmail },
  });
  const { action, problem } = useAuthAction(
    form.handleSubmit(async ({ email }) => {
      await auth.sendPasswordReset(email);
      setRecipientEmail(email);
    }),
  );

  return { control: form.control, problem, recipientEmail, sendLink: action };
}
