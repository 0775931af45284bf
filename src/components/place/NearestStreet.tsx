import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useReverseLookup} from '@/hooks/useReverseLookup';
import type {Square} from '@/types/geo';

import {Skeleton} from '../Skeleton';
import {Text} from '../Text';

interface Props {
  square: Square;
  /** Shown without a lookup when it is not empty. */
  knownStreet?: string;
}

export function NearestStreet({square, knownStreet = ''}: Props) {
  const {t} = useTranslation();
  const {data, isError, isLoading} = useReverseLookup(square, !knownStreet);

  if (isLoading) {
    return (
      <Skeleton>
        <View className="my-[3px] h-3.5 w-28 rounded-full bg-fill" />
      </Skeleton>
    );
  }

  const street =
    knownStreet || [data?.street, data?.postcode].filter(Boolean).join(', ');
  const fallback = t(isError ? 'square.streetUnavailable' : 'square.noStreet');
  return (
    <Text variant="detail" tone="muted" numberOfLines={2} className="shrink">
      {street ? t('square.nearStreet', {street}) : fallback}
    </Text>
  );
}
