import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CheckMark} from '@/components/CheckMark';
import {ListRow} from '@/components/ListRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import {Text} from '@/components/Text';
import {SearchableList} from '@/screens/shared/curator/components/SearchableList';
import {
  formatUtcOffset,
  getDeviceTimeZone,
} from '@/screens/shared/curator/wallClock';
import type {ScreenProps} from '@/types/navigation';

import {listTimeZoneOptions} from './timeZoneOptions';

export function CuratorTimeZoneScreen({
  navigation,
  route,
}: ScreenProps<'CuratorTimeZone'>) {
  const {timeZone, date} = route.params;
  const {t} = useTranslation();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const options = useMemo(
    () => listTimeZoneOptions([timeZone, deviceTimeZone]),
    [timeZone, deviceTimeZone],
  );

  return (
    <ScreenFrame title={t('curator.form.timeZone')} isScrollable={false}>
      <SearchableList
        searchLabel={t('curator.timeZone.search')}
        items={options}
        renderItem={({id, city, description}) => (
          <ListRow
            role="radio"
            aria-checked={id === timeZone}
            leading={<CheckMark shape="radio" isChecked={id === timeZone} />}
            title={city}
            subtitle={
              id === deviceTimeZone ? t('curator.timeZone.device') : description
            }
            trailing={
              <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.2}>
                {t('curator.timeZone.offset', {
                  offset: formatUtcOffset(id, date),
                })}
              </Text>
            }
            onPress={() =>
              navigation.popTo(
                'CuratorEventForm',
                {timeZone: id},
                {merge: true},
              )
            }
          />
        )}
      />
    </ScreenFrame>
  );
}
