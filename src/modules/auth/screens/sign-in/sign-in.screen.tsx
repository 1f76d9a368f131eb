import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ControlledTextField } from '../../../../shared/components/form/text-field.component';
import { Screen } from '../../../../shared/components/layout/screen.component';
import { Column } from '../../../../shared/components/layout/stack.component';
import { ThemedStatusBar } from '../../../../shared/components/layout/themed-status-bar.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { IconButton } from '../../../../shared/components/ui/icon-button.component';
import { Text } from '../../../../shared/components/ui/text.component';
import { AuthProblemBanner } from '../../components/auth-problem-banner.component';
import { BrandHeader } from '../../components/brand-header.component';
import { EMAIL_INPUT_PROPS } from '../../email-input.constant';
import { useSignInStyles } from './sign-in.style';
import { useSignInViewModel } from './sign-in.view-model';

/** Keeps the Sign in button above the keyboard while the password has focus. */
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen(): ReactElement {
  const viewModel = useSignInViewModel();
  const styles = useSignInStyles();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ThemedStatusBar isOverBrandSurface />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
      >
        <BrandHeader />
        <View style={styles.form}>
          <Text variant="title" role="heading">
            Sign in
          </Text>
          {viewModel.problem && (
            <AuthProblemBanner
              problem={viewModel.problem}
              onRetry={viewModel.signIn.run}
            />
          )}
          <ControlledTextField
            {...EMAIL_INPUT_PROPS}
            control={viewModel.control}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={viewModel.focusPassword}
          />
          <ControlledTextField
            control={viewModel.control}
            name="password"
            label="Password"
            icon="lock-closed-outline"
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            secureTextEntry={!viewModel.isPasswordVisible}
            returnKeyType="go"
            onSubmitEditing={() => viewModel.signIn.run()}
            trailing={
              <IconButton
                icon={
                  viewModel.isPasswordVisible
                    ? 'eye-off-outline'
                    : 'eye-outline'
                }
                label={
                  viewModel.isPasswordVisible
                    ? 'Hide password'
                    : 'Show password'
                }
                onPress={viewModel.togglePasswordVisibility}
              />
            }
          />
          <Column gap="xs">
            <Button
              label="Sign in"
              isLoading={viewModel.signIn.isRunning}
              onPress={viewModel.signIn.run}
            />
            <Button
              label="Forgot password?"
              variant="text"
              size="medium"
              onPress={viewModel.openPasswordReset}
            />
          </Column>
        </View>
        <View style={styles.registrationNote}>
          <Text variant="caption" color="textSecondary" align="center">
            <Text variant="caption" weight="bold" color="textSecondary">
              Registration required
            </Text>
            . Your logistics company sets up your account.
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
