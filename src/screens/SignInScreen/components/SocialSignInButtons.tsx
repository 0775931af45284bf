import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fetchSocialProviders, verifySocialToken} from '@/api/accounts';
import type {SocialProvider} from '@/api/types';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useServices} from '@/hooks/useServices';
import {useSessionManager} from '@/hooks/useSession';

/** One button for each provider that the server has and this phone supports. */
export function SocialSignInButtons() {
  const {t} = useTranslation();
  const {socialSignIn} = useServices();
  const manager = useSessionManager();
  const getErrorMessage = useErrorMessage();
  const {data: providers = []} = useQuery({
    queryKey: ['socialProviders'],
    queryFn: () => fetchSocialProviders(manager.publicClient),
    select: all => all.filter(({kind}) => socialSignIn.isSupported(kind)),
  });
  const signIn = useMutation({
    mutationFn: async (provider: SocialProvider) => {
      const credential = await socialSignIn.authorize(provider);
      if (credential) {
        const body = {providerId: provider.id, ...credential};
        await manager.signIn(
          await verifySocialToken(manager.publicClient, body),
        );
      }
    },
  });

  function renderButton(provider: SocialProvider) {
    if (provider.kind === 'apple' && socialSignIn.AppleButton) {
      return (
        <socialSignIn.AppleButton
          key={provider.id}
          onPress={() => !signIn.isPending && signIn.mutate(provider)}
        />
      );
    }
    const fullLabel = t('signIn.continueWith', {name: provider.name});
    return (
      <Button
        key={provider.id}
        variant="secondary"
        className="grow basis-[40%]"
        label={providers.length === 1 ? fullLabel : provider.name}
        accessibilityLabel={fullLabel}
        isDisabled={signIn.isPending}
        isLoading={signIn.isPending && signIn.variables === provider}
        onPress={() => signIn.mutate(provider)}
      />
    );
  }

  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {providers.map(renderButton)}
      </View>
      {signIn.error && <FieldError message={getErrorMessage(signIn.error)} />}
    </>
  );
}
