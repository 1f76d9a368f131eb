import type { ReactElement } from 'react';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { ControlledTextField } from '../../../../shared/components/form/text-field.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { Text } from '../../../../shared/components/ui/text.component';
import type { ScreenProps } from '../../../../shared/routes';
import { AuthProblemBanner } from '../../components/auth-problem-banner.component';
import { EMAIL_INPUT_PROPS } from '../../email-input.constant';
import { useResetPasswordViewModel } from './reset-password.view-model';

export function ResetPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { control, problem, recipientEmail, sendLink } =
    useResetPasswordViewModel(route.params.email);

  return (
    <Screen>
      <AppBar title="Reset password" dismissal="back" />
      <ScreenContent>
        {recipientEmail === null ? (
          <>
            <Text color="textSecondary">
              Enter the e-mail address that you sign in with. We’ll send you a
              link to choose a new password.
            </Text>
            {problem && (
              <AuthProblemBanner problem={problem} onRetry={sendLink.run} />
            )}
            <ControlledTextField
              {...EMAIL_INPUT_PROPS}
              control={control}
              returnKeyType="send"
              onSubmitEditing={() => sendLink.run()}
            />
          </>
        ) : (
          <EmptyState
            icon="mail-open-outline"
            tone="success"
            title="Check your e-mail"
            message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        {recipientEmail === null ? (
          <Button
            label="Send reset link"
            isLoading={sendLink.isRunning}
            onPress={sendLink.run}
          />
        ) : (
          <Button label="Back to sign in" onPress={() => navigation.goBack()} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
