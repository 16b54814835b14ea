import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ResetPasswordScreen} from '../screens/account/ResetPasswordScreen';
import {SignInScreen} from '../screens/account/SignInScreen';
import {SignUpScreen} from '../screens/account/SignUpScreen';
import {guestLinks} from './links';
import type {GuestRoutes} from './routes';
import {useContainerProps} from './useContainerProps';

const Stack = createNativeStackNavigator<GuestRoutes>();

export function GuestNavigator(): ReactElement {
  return (
    <NavigationContainer linking={guestLinks} {...useContainerProps()}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
