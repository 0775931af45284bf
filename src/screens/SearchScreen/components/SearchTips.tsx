import Bookmark from 'lucide-react-native/icons/bookmark';
import Ear from 'lucide-react-native/icons/ear';
import Link from 'lucide-react-native/icons/link';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareDot from 'lucide-react-native/icons/square-dot';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {SectionHeading} from '@/components/SectionHeading';
import {Text} from '@/components/Text';

const TIPS = [
  {id: 'address', icon: SquareDot},
  {id: 'partial', icon: Ear},
  {id: 'street', icon: Signpost},
  {id: 'places', icon: Bookmark},
  {id: 'coordinates', icon: Link},
] as const;

export function SearchTips() {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading title={t('search.tips.title')} />
      <View className="mx-gutter mt-1 gap-4 rounded-card border border-border p-4">
        {TIPS.map(({id, icon}) => (
          <View key={id} accessible className="flex-row gap-3.5">
            <View className="pt-px">
              <Icon icon={icon} tone="brand" />
            </View>
            <View className="flex-1">
              <Text variant="bodyStrong">{t(`search.tips.${id}.title`)}</Text>
              <Text variant="detail" tone="muted">
                {t(`search.tips.${id}.example`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}
