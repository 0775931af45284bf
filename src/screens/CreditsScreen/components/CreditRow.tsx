import type {LucideIcon} from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Icon} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {showToast} from '@/components/showToast';
import {Text} from '@/components/Text';

interface Props {
  icon: LucideIcon;
  name: string;
  description?: string;
  url: string;
}

export function CreditRow({icon, name, description, url}: Props) {
  const {t} = useTranslation();

  function openUrl() {
    Linking.openURL(url).catch(() =>
      showToast(t('account.credits.openFailed', {url})),
    );
  }

  // Text elements rather than strings, because ListRow would truncate a credit.
  return (
    <ListRow
      role="link"
      leading={<IconTile icon={icon} tone="brand" />}
      title={<Text variant="bodyStrong">{name}</Text>}
      subtitle={
        description !== undefined && (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        )
      }
      trailing={<Icon icon={ExternalLink} tone="muted" size={16} />}
      onPress={openUrl}
    />
  );
}
