import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {useServices} from '@/hooks/useServices';
import {THEME_COLORS} from '@/theme/tokens';

import {Button} from './Button';
import {showToast} from './showToast';
import {Text} from './Text';

// Many scanners read only dark modules on a light ground, whatever the theme.
const QR_COLORS = THEME_COLORS.light;
const MAX_QR_SIZE = 176;
const QR_SIZE_PER_WINDOW_HEIGHT = 0.22;

interface Props {
  url: string;
  /** Share sends this, with `url` on a line below it. */
  text: string;
}

export function LinkCard({url, text}: Props) {
  const {t} = useTranslation();
  const {clipboard, share} = useServices();
  const {height} = useWindowDimensions();

  function copyLink() {
    clipboard.setText(url);
    showToast(t('share.linkCopied'));
  }

  function shareLink() {
    share
      .shareText(`${text}\n${url}`)
      .catch(() => showToast(t('share.failed')));
  }

  return (
    <View className="gap-3">
      <View className="items-center gap-3 rounded-card bg-fill p-4">
        <View
          accessible
          role="img"
          aria-label={t('share.qrCode')}
          className="rounded-control p-5"
          style={{backgroundColor: QR_COLORS.surface}}>
          <QRCode
            value={url}
            ecl="L"
            size={Math.min(MAX_QR_SIZE, height * QR_SIZE_PER_WINDOW_HEIGHT)}
            color={QR_COLORS.text}
            backgroundColor={QR_COLORS.surface}
          />
        </View>
        <Text
          variant="detail"
          tone="muted"
          numberOfLines={1}
          className="max-w-full">
          {url}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Copy}
          variant="tinted"
          label={t('share.copyLink')}
          onPress={copyLink}
          className="min-w-[45%] grow px-3"
        />
        <Button
          icon={Share}
          label={t('common.share')}
          accessibilityLabel={t('share.shareLabel')}
          onPress={shareLink}
          className="min-w-[45%] grow px-3"
        />
      </View>
    </View>
  );
}
