import { DefaultTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import type { Routes } from '../screens/routes';
import { useColors, useIsDark } from '../ui/theme';

const Stack = createNativeStackNavigator<Routes>();

const linking: LinkingOptions<Routes> = {
  prefixes: ['rhythmtrainer://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Practice: 'practice/:pieceId',
      Result: 'result/:attemptId',
      Premium: 'premium',
      NotFound: '*',
    },
  },
};

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const { background, surface, text, outline } = useColors();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: { ...DefaultTheme.colors, background, card: surface, text, primary: text, border: outline },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Practice"
          component={PracticeScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
