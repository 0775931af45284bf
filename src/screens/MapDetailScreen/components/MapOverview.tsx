import compact from 'lodash/compact';
import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_PLACE_COUNT} from '@/api/limits';
import type {PlaceMap} from '@/api/types';
import {ActionTile} from '@/components/ActionTile';
import {AvatarStack} from '@/components/AvatarStack';
import {FittedHeading, isLongHeading} from '@/components/FittedHeading';
import {Notice} from '@/components/Notice';
import {UnsyncedTag} from '@/components/place/UnsyncedTag';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useMembers, usePlaces} from '@/hooks/useLocalStore';
import {useMapActions} from '@/modals/maps/useMapActions';

import {MapPreview} from './MapPreview';
import {getTileActions} from '../getTileActions';

/** Memoized, so that searching and selecting do not re-render the map view. */
export const MapOverview = memo(({map}: {map: PlaceMap}) => {
  const {t} = useTranslation();
  const buildAction = useMapActions();
  const isShared = map.kind === 'shared';
  const isGuide = map.kind === 'publicGuide';
  const summary = compact([
    t(`maps.kind.${map.kind}`),
    t('common.placeCount', {count: map.placeCount}),
    isShared && t('common.peopleCount', {count: map.memberCount}),
    isGuide && t(map.listed ? 'maps.detail.listed' : 'maps.detail.unlisted'),
  ]).join(' · ');
  // A long title takes the full width, above the avatars.
  const isTitleLong = isLongHeading(map.title);
  const title = <FittedHeading variant="title" text={map.title} />;

  return (
    <>
      <MapPreview map={map} />
      <View className="-mt-6 gap-3 rounded-t-sheet bg-surface px-gutter pb-2 pt-5">
        {isTitleLong && <View className="-mb-2.5">{title}</View>}
        <View className="flex-row items-center gap-3">
          <View className="flex-1 items-start gap-0.5">
            {!isTitleLong && title}
            <Text variant="detail" tone="muted">
              {summary}
            </Text>
            <UnsyncedTag id={map.id} />
          </View>
          {isShared && <MembersButton map={map} />}
        </View>
        <View className="flex-row gap-2">
          {getTileActions(map).map((name, index) => {
            const {icon, label, onPress} = buildAction(map, name);
            return (
              <ActionTile
                key={name}
                icon={icon}
                label={name === 'publish' ? t('maps.detail.publish') : label}
                isPrimary={index === 0}
                onPress={onPress}
              />
            );
          })}
        </View>
        {isGuide && <PrivatePlacesNotice map={map} />}
        {map.placeCount >= MAX_PLACE_COUNT && (
          <Notice variant="warning" message={t('maps.detail.full')} />
        )}
      </View>
    </>
  );
});

function MembersButton({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const members = useMembers(map.id);
  return (
    <Touchable
      aria-label={t('maps.detail.membersLabel', {count: map.memberCount})}
      onPress={() => navigation.navigate('Members', {mapId: map.id})}
      className="min-h-11 min-w-11 items-end justify-center">
      <AvatarStack members={members} />
    </Touchable>
  );
}

function PrivatePlacesNotice({map}: {map: PlaceMap}) {
  const {t} = useTranslation();
  const count = usePlaces(map.id).filter(
    place => place.visibility === 'private',
  ).length;
  return (
    count > 0 && (
      <Notice icon={Lock} message={t('maps.detail.hiddenCount', {count})} />
    )
  );
}
