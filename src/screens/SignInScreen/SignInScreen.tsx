import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppLogo} from '@/components/AppLogo';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useSessionState} from '@/hooks/useSession';

import {EmailForm} from './components/EmailForm';
import {HeroMap} from './components/HeroMap';
import {SocialSignInButtons} from './components/SocialSignInButtons';

// Keeps the submit button and an error line above the keyboard.
const KEYBOARD_MARGIN = 124;

export function SignInScreen() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const state = useSessionState();
  const expiredAccount =
    state.status === 'signedOut' ? state.expiredAccount : undefined;

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}>
      <HeroMap />
      <View className="gap-3 px-gutter pb-3">
        <View className="flex-row items-center gap-3">
          <AppLogo />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        <View className="mb-2 mt-1 gap-2">
          <Text role="heading" variant="title">
            {t('signIn.tagline')}
          </Text>
          {expiredAccount ? (
            <Notice variant="info" message={t('signIn.sessionExpired')} />
          ) : (
            <Text tone="muted">{t('signIn.introduction')}</Text>
          )}
        </View>
        <EmailForm initialEmail={expiredAccount?.email ?? ''} />
        <SocialSignInButtons />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
