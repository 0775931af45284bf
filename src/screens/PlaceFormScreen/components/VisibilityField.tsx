import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Icon} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {VISIBILITY_ICONS} from '@/components/place/VisibilityTag';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {getSharedVisibility} from '@/sync';
import {mergeClassNames} from '@/theme/mergeClassNames';

import type {PlaceFormValues} from '../usePlaceForm';

interface Props {
  control: Control<PlaceFormValues>;
  map: PlaceMap | undefined;
}

export function VisibilityField({control, map}: Props) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'visibility'});
  const sharedVisibility = map && getSharedVisibility(map);

  if (!sharedVisibility) {
    return (
      <Notice
        className="mx-gutter"
        icon={VISIBILITY_ICONS.private}
        message={t('places.form.savedPrivately', {
          title: map?.title ?? t('places.defaultMapTitle'),
        })}
      />
    );
  }

  const options = [
    {
      value: 'private' as const,
      description: t(`places.form.hiddenFrom.${sharedVisibility}`),
    },
    {
      value: sharedVisibility,
      description:
        sharedVisibility === 'crew'
          ? t('places.form.otherPeople', {count: map.memberCount - 1})
          : t('places.form.guideReaders'),
    },
  ];
  return (
    <View
      role="radiogroup"
      aria-label={t('places.form.whoSeesIt')}
      className="gap-2 px-gutter">
      <Text variant="label">{t('places.form.whoSeesIt')}</Text>
      <View className="flex-row gap-2.5">
        {options.map(({value, description}) => {
          const isSelected = value === field.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(value)}
              className={mergeClassNames(
                'flex-1 gap-1 rounded-control border-2 p-3',
                isSelected
                  ? 'border-brand bg-brand-tint'
                  : 'border-border bg-surface',
              )}>
              <Icon
                icon={VISIBILITY_ICONS[value]}
                tone={isSelected ? 'brand' : 'muted'}
              />
              <Text variant="bodyStrong">
                {t(`places.visibility.${value}`)}
              </Text>
              <Text variant="detail" tone="muted">
                {description}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
