import { createI18n, type Language } from '@loadgate/shared';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { OverlayHost } from '../components/common';
import { navigationRef } from '../navigation/navigation-ref';
import { ThemeProvider } from '../theme/ThemeProvider';

const Stack = createNativeStackNavigator();

/** Renders the first of `screens`, with `params`, in a real stack with the app's providers. */
export function renderScreens(
  screens: Record<string, ComponentType<never>>,
  params?: object,
  language: Language = 'en',
) {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  return render(
    <I18nextProvider i18n={createI18n(language)}>
      <QueryClientProvider client={client}>
        <ThemeProvider>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {Object.entries(screens).map(([name, screen], index) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screen as ComponentType}
                  initialParams={index === 0 ? params : undefined}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <OverlayHost />
        </ThemeProvider>
      </QueryClientProvider>
    </I18nextProvider>,
  );
}

export const renderInApp = (element: ReactElement, language?: Language) =>
  renderScreens({ Test: () => element }, undefined, language);
