import {valibotResolver} from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {getErrorCode} from '@/api/ApiError';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useRequestCode} from '@/hooks/useRequestCode';

export function EmailForm({initialEmail}: {initialEmail: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const codeRequest = useRequestCode();
  const schema = v.object({
    email: v.pipe(v.string(), v.trim(), v.rfcEmail(t('signIn.invalidEmail'))),
  });
  const {control, handleSubmit, setError} = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {email: initialEmail},
  });

  const submit = handleSubmit(({email}) => {
    const previous = codeRequest.variables === email && codeRequest.data;
    // After going back from the code step, the code already sent is still good.
    if (previous && previous.resendAtMs > Date.now()) {
      navigation.navigate('SignInCode', {email, ...previous});
      return;
    }
    codeRequest.mutate(email, {
      onSuccess: sent => navigation.navigate('SignInCode', {email, ...sent}),
      onError: error =>
        setError('email', {
          message:
            getErrorCode(error) === 'invalid_request'
              ? t('signIn.invalidEmail')
              : getErrorMessage(error),
        }),
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        icon={Mail}
        label={t('signIn.email')}
        isLabelHidden
        placeholder={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={t('signIn.requestCode')}
        isLoading={codeRequest.isPending}
        onPress={submit}
      />
    </>
  );
}
