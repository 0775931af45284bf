import ImagePlus from 'lucide-react-native/icons/image-plus';
import ImageUp from 'lucide-react-native/icons/image-up';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EventCover} from '@/components/event/EventCover';
import {FieldError} from '@/components/FieldError';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';

import type {CoverChoice} from '../useCoverChoice';

interface Props {
  eventId: string;
  cover: CoverChoice;
}

export function CoverField({eventId, cover}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      {cover.previewUrl ? (
        <View>
          <EventCover
            event={{id: eventId, coverUrl: cover.previewUrl}}
            className="h-28 rounded-card"
          />
          <View className="absolute bottom-2 right-2 flex-row gap-2">
            <IconButton
              icon={ImageUp}
              variant="filled"
              label={t('curator.cover.replace')}
              onPress={cover.pickImage}
            />
            <IconButton
              icon={Trash}
              variant="filled"
              label={t('curator.cover.remove')}
              onPress={cover.removeImage}
            />
          </View>
        </View>
      ) : (
        <Touchable
          aria-label={t('curator.cover.add')}
          onPress={cover.pickImage}
          className="min-h-28 items-center justify-center gap-1 rounded-card bg-brand-tint p-4">
          <Icon icon={ImagePlus} tone="brand" size={28} />
          <Text variant="bodyStrong" tone="brand">
            {t('curator.cover.add')}
          </Text>
          <Text variant="detail" tone="muted">
            {t('curator.cover.hint')}
          </Text>
        </Touchable>
      )}
      <FieldError message={cover.errorMessage} />
    </View>
  );
}
