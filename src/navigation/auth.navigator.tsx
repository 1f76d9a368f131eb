import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ResetPasswordScreen } from '../modules/auth/screens/reset-password/reset-password.screen';
import { SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import type { RootStackParamList } from '../shared/routes';
import { ThemedNavigationContainer } from './themed-navigation-container.component';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
