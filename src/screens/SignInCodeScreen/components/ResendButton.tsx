import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useNowMs} from '@/hooks/useNowMs';

interface Props {
  resendAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

export function ResendButton({resendAtMs, isSending, onPress}: Props) {
  const {t} = useTranslation();
  const seconds = Math.ceil((resendAtMs - useNowMs(1000)) / 1000);

  if (seconds > 0) {
    return (
      <Text variant="detail" tone="muted" className="py-4 text-center">
        {t('signIn.code.resendIn', {seconds})}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      label={t('signIn.code.resend')}
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
