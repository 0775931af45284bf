import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {encodeSquareCode} from '@/square';
import type {Square} from '@/types/geo';

import {IconButton} from '../IconButton';
import {showToast} from '../showToast';

export function CopyAddressButton({square}: {square: Square}) {
  const {t} = useTranslation();
  const {clipboard} = useServices();

  function copyAddress() {
    clipboard.setText(encodeSquareCode(square));
    showToast(t('square.addressCopied'));
  }

  return (
    <IconButton
      icon={Copy}
      variant="filled"
      label={t('square.copyAddress')}
      onPress={copyAddress}
    />
  );
}
