import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState, type ComponentType} from 'react';

import {ErrorState} from '@/components/ErrorState';
import {useBasemapLoader} from '@/hooks/useBasemap';
import {useSessionState} from '@/hooks/useSession';
import {useTheme} from '@/hooks/useTheme';
import {SheetHost} from '@/modals/SheetHost';
import type {SessionState} from '@/sync';

import {CURATOR_SCREENS} from './curatorScreens';
import {LaunchView} from './LaunchView';
import {
  NEW_ACCOUNT_SCREENS,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from './screens';
import type {ScreenTable} from './screenTable';
import {SessionEffects} from './SessionEffects';
import type {PendingLink} from './usePendingLink';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which competes with panning a map.
  fullScreenGestureEnabled: false,
};

function getScreens(state: SessionState): ScreenTable {
  if (state.status !== 'signedIn') {
    return SIGNED_OUT_SCREENS;
  }
  if (state.account.displayName === '') {
    return NEW_ACCOUNT_SCREENS;
  }
  return state.account.isCurator
    ? {...SIGNED_IN_SCREENS, ...CURATOR_SCREENS}
    : SIGNED_IN_SCREENS;
}

function useNavigationTheme(): Theme {
  const {scheme, colors} = useTheme();
  return useMemo(() => {
    const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...theme, colors: {...theme.colors, background: colors.surface}};
  }, [scheme, colors]);
}

export function Navigator({pendingLink}: {pendingLink: PendingLink}) {
  const state = useSessionState();
  const theme = useNavigationTheme();
  const basemap = useBasemapLoader();
  const [isReady, setIsReady] = useState(false);
  const screens = getScreens(state);

  if (state.status === 'signedIn' && !basemap.isLoaded) {
    return basemap.error ? (
      <ErrorState error={basemap.error} onRetry={basemap.retry} />
    ) : (
      <LaunchView />
    );
  }
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {Object.entries(screens).map(([name, {component, options}]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={options}
            />
          ))}
        </Stack.Navigator>
      </SheetHost>
      {isReady && 'MapHome' in screens && (
        <SessionEffects pendingLink={pendingLink} />
      )}
    </NavigationContainer>
  );
}
