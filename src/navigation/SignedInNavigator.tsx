import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../components/Sheet';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { useUser } from '../store/session-store';
import { radii } from '../theme/theme';
import { useTheme } from '../theme/theme-context';
import type { ScreenRoutes, StackRoutes } from '../types/routes';
import { linking } from './linking';
import { createNavigationTheme, stackScreenOptions } from './navigation-theme';
import { AccessGuard, getScreenAccess } from './screen-access';
import { screens } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();
const FirstPasswordStack = createNativeStackNavigator<{ FirstPassword: undefined }>();

function MainStack() {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false, title: t('common.appName') }}
      />
      {Object.entries(screens).map(([name, { component, titleKey, access }]) => (
        // Object.entries loses the pairing of name and props, which `ScreenMap` has checked.
        <Stack.Screen
          key={name}
          name={name as keyof ScreenRoutes}
          component={component as ComponentType}
          options={{ title: t(titleKey) }}
          layout={({ children }) => (
            <AccessGuard access={getScreenAccess(name, access)}>{children}</AccessGuard>
          )}
        />
      ))}
      <Stack.Screen
        name="Sheet"
        component={SheetScreen}
        options={{
          presentation: 'formSheet',
          headerShown: false,
          sheetAllowedDetents: 'fitToContents',
          sheetGrabberVisible: true,
          sheetCornerRadius: radii.hero,
        }}
      />
      <Stack.Screen
        name="Overlay"
        component={SheetScreen}
        options={{ presentation: 'fullScreenModal', headerShown: false, animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}

export function SignedInNavigator() {
  const { t } = useTranslation();
  const theme = createNavigationTheme(useTheme());
  if (useUser().mustChangePassword) {
    return (
      <NavigationContainer key="firstPassword" theme={theme}>
        <FirstPasswordStack.Navigator screenOptions={stackScreenOptions}>
          <FirstPasswordStack.Screen
            name="FirstPassword"
            component={ChangePasswordScreen}
            options={{ title: t('auth.choosePassword') }}
          />
        </FirstPasswordStack.Navigator>
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key="main" theme={theme} linking={linking}>
      <MainStack />
    </NavigationContainer>
  );
}
