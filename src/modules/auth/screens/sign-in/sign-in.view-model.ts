import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { AuthProblem } from '../../../../core/errors';
import { useServices } from '../../../../shared/context/services.context';
import { useSessionState } from '../../../../shared/context/session.context';
import type { Action } from '../../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { signInSchema, type SignInValues } from '../../auth-form.schema';
import { useAuthAction } from '../../hooks/use-auth-action.hook';

interface SignInViewModel {
  control: Control<SignInValues>;
  problem: AuthProblem | null;
  isPasswordVisible: boolean;
  signIn: Action;
  focusPassword: () => void;
  togglePasswordVisibility: () => void;
  openPasswordReset: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const { sessions } = useServices();
  const navigation = useAppNavigation();
  const sessionState = useSessionState();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { action, problem } = useAuthAction(
    form.handleSubmit(({ email, password }) =>
      sessions.signIn(email, password),
    ),
    sessionState.status === 'signed-out' ? sessionState.problem : null,
  );

  return {
    control: form.control,
    problem,
    isPasswordVisible,
    signIn: action,
    focusPassword: () => form.setFocus('password'),
    togglePasswordVisibility: () => setIsPasswordVisible(!isPasswordVisible),
    openPasswordReset: () =>
      navigation.navigate('ResetPassword', { email: form.getValues('email') }),
  };
}
