import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashFallback} from '@/components/CrashFallback';
import {ServicesContext} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import {i18n} from '@/locales/i18n';
import {SessionRoot, type Transport} from '@/navigation/SessionRoot';
import {FILL_STYLE} from '@/theme/styles';
import type {Services} from '@/types/services';

interface Props {
  services: Services;
  transport?: Transport;
}

export function App({services, transport}: Props) {
  const {scheme, colors} = useTheme();
  return (
    <GestureHandlerRootView
      style={[FILL_STYLE, {backgroundColor: colors.surface}]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <RootSiblingParent>
                <ErrorBoundary FallbackComponent={CrashFallback}>
                  <SessionRoot transport={transport} />
                </ErrorBoundary>
              </RootSiblingParent>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
