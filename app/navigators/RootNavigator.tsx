import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { SheetHost, useColors, useScheme } from '../design-system';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AddTextScreen } from '../screens/add-text/AddTextScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { DrillScreen } from '../screens/drill/DrillScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import type { ImageFile } from '../services/image-source/ImageSource';
import { useAppContext } from '../stores/AppContext';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

/** iOS 26 otherwise treats any horizontal drag as Back, which breaks cropping, panning and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function getInitialState(pendingImage: ImageFile | null): InitialState | undefined {
  if (!pendingImage) return undefined;
  return {
    routes: [
      { name: 'Tabs' },
      { name: 'Import', params: { source: 'camera', image: pendingImage } },
    ],
  };
}

export function RootNavigator(): ReactElement {
  const { takePendingImage } = useAppContext();
  const [initialState] = useState(() => getInitialState(takePendingImage()));
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      initialState={initialState}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddText" component={AddTextScreen} />
          <Stack.Screen
            name="Import"
            component={ImportScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Practice" component={PracticeScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Drill" component={DrillScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
