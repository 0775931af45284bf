import {useMutation} from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {verifySignInCode} from '@/api/accounts';
import {isRefusal} from '@/api/ApiError';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {showToast} from '@/components/showToast';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useRequestCode} from '@/hooks/useRequestCode';
import {useServices} from '@/hooks/useServices';
import {useSessionManager} from '@/hooks/useSession';
import type {ScreenProps} from '@/types/navigation';

import {CodeField} from './components/CodeField';
import {ResendButton} from './components/ResendButton';
import {CODE_LENGTH, extractCode} from './extractCode';

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  const {email, resendAtMs} = route.params;
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const manager = useSessionManager();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useMutation({
    mutationFn: async (enteredCode: string) => {
      const body = {email, code: enteredCode};
      await manager.signIn(await verifySignInCode(manager.publicClient, body));
    },
    onError: error => {
      setErrorMessage(getErrorMessage(error));
      if (isRefusal(error)) {
        setCode('');
      }
    },
  });

  function enterCode(text: string) {
    const enteredCode = extractCode(text);
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH && !verification.isPending) {
      verification.mutate(enteredCode);
    }
  }

  async function pasteCode() {
    const pastedCode = extractCode(await clipboard.getText());
    if (pastedCode.length === CODE_LENGTH) {
      enterCode(pastedCode);
    } else {
      setErrorMessage(t('signIn.code.nothingToPaste'));
    }
  }

  function resendCode() {
    enterCode('');
    codeRequest.mutate(email, {
      onSuccess: () => showToast(t('signIn.code.resent')),
      onError: error => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <ScreenFrame>
      <ScreenTitle
        title={t('signIn.code.title')}
        subtitle={t('signIn.code.sentTo', {email})}
      />
      <View className="gap-3 px-gutter pt-3">
        <CodeField
          code={code}
          hasError={errorMessage !== undefined}
          onChangeText={enterCode}
        />
        <FieldError message={errorMessage} />
        {code.length === CODE_LENGTH ? (
          <Button
            label={t('signIn.code.submit')}
            isLoading={verification.isPending}
            onPress={() => enterCode(code)}
          />
        ) : (
          <Button
            variant="tinted"
            icon={ClipboardPaste}
            label={t('signIn.code.paste')}
            onPress={pasteCode}
          />
        )}
        <ResendButton
          resendAtMs={codeRequest.data?.resendAtMs ?? resendAtMs}
          isSending={codeRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </ScreenFrame>
  );
}
