import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {CopyAddressButton} from '@/components/place/CopyAddressButton';
import {ScreenFrame} from '@/components/ScreenFrame';
import {showToast} from '@/components/showToast';
import {Text} from '@/components/Text';
import {useOpenInMaps} from '@/components/useOpenInMaps';
import {useServices} from '@/hooks/useServices';
import {useSquareOfCode} from '@/hooks/useSquareOfCode';
import {formatCoordinates} from '@/links';
import {
  formatShortAddress,
  getNatoSpelling,
  getSquareAddress,
  getSquareCenter,
} from '@/square';
import type {ScreenProps} from '@/types/navigation';

import {SpokenPart} from './components/SpokenPart';

export function SpokenAddressScreen({route}: ScreenProps<'SpokenAddress'>) {
  const {squareCode, name} = route.params;
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const openInMaps = useOpenInMaps();
  const square = useSquareOfCode(squareCode);
  const address = getSquareAddress(square);
  const center = getSquareCenter(square);
  const coordinates = formatCoordinates(center);

  function copyCoordinates() {
    clipboard.setText(coordinates);
    showToast(t('spoken.coordinatesCopied'));
  }

  return (
    <ScreenFrame
      title={name ?? t('square.sayIt')}
      dismissKind="close"
      headerAction={
        <View className="pr-2.5">
          <CopyAddressButton square={square} />
        </View>
      }
      footer={
        <Button
          variant="tinted"
          icon={ExternalLink}
          label={t('square.openInMaps')}
          onPress={() => openInMaps(center, name ?? formatShortAddress(square))}
        />
      }>
      <View className="grow gap-3 px-gutter pt-2">
        <View className="grow justify-center gap-5 rounded-sheet bg-brand p-6">
          <SpokenPart text={address.firstWord} />
          <SpokenPart text={address.secondWord} />
          <SpokenPart text={String(address.blockNumber)} />
        </View>
        <View className="gap-1 rounded-card bg-fill p-4">
          <Text variant="label" tone="muted">
            {t('spoken.areaCode')}
          </Text>
          <Text variant="title">{address.areaCode}</Text>
          <Text variant="label" tone="brand">
            {getNatoSpelling(address.areaCode).join(' · ')}
          </Text>
          <Text variant="detail" tone="muted" className="mt-1">
            {t('spoken.areaCodeExplanation')}
          </Text>
        </View>
        <View className="flex-row items-center rounded-card bg-fill py-3 pl-4 pr-2">
          <View className="flex-1">
            <Text variant="label" tone="muted">
              {t('spoken.coordinates')}
            </Text>
            <Text variant="headline">{coordinates}</Text>
          </View>
          <IconButton
            icon={Copy}
            label={t('spoken.copyCoordinates')}
            onPress={copyCoordinates}
          />
        </View>
      </View>
    </ScreenFrame>
  );
}
