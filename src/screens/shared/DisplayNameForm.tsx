import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as v from 'valibot';

import {MAX_DISPLAY_NAME_LENGTH} from '@/api/limits';
import {Avatar} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useAccount, useSessionManager} from '@/hooks/useSession';
import {useTextSchema} from '@/hooks/useTextSchema';
import {useDiscardGuard} from '@/modals/useDiscardGuard';

interface Props {
  title: string;
  submitLabel: string;
  onSaved?: () => void;
  onDismiss?: () => void;
}

export function DisplayNameForm({
  title,
  submitLabel,
  onSaved,
  onDismiss,
}: Props) {
  const {t} = useTranslation();
  const manager = useSessionManager();
  const account = useAccount();
  const getErrorMessage = useErrorMessage();
  const schema = v.object({
    displayName: useTextSchema(
      MAX_DISPLAY_NAME_LENGTH,
      t('signIn.name.required'),
    ),
  });
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {displayName: account.displayName},
  });
  const typedName = useWatch({control, name: 'displayName'}).trim();
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(async ({displayName}) => {
    try {
      await manager.updateDisplayName(displayName);
      disableDiscardGuard();
      onSaved?.();
    } catch (error) {
      setError('displayName', {message: getErrorMessage(error)});
    }
  });

  return (
    <ScreenFrame
      onDismiss={onDismiss}
      footer={
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }>
      <View className="px-gutter pb-4">
        <Avatar userId={account.id} displayName={typedName || '?'} size={64} />
      </View>
      <ScreenTitle title={title} subtitle={t('signIn.name.explanation')} />
      <View className="px-gutter pt-3">
        <FormTextField
          control={control}
          name="displayName"
          label={t('signIn.name.label')}
          characterLimit={MAX_DISPLAY_NAME_LENGTH}
          autoFocus
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </View>
    </ScreenFrame>
  );
}
