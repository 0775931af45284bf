import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';

import {createShareLink} from '@/api/maps';
import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {NavigationRow} from '@/components/NavigationRow';
import {Notice} from '@/components/Notice';
import {useAppNavigation} from '@/hooks/useAppNavigation';

import {useCrewActions} from '../crew/useCrewActions';
import {SheetHeading} from '../SheetHeading';
import {useOnlineAction} from '../useOnlineAction';
import {useMapLink} from './useMapLink';

interface Props {
  map: PlaceMap;
  onClose: () => void;
}

/** Precedes the link of a map that is not a guide. */
export function NoPlacesWarning({map, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {invite} = useCrewActions();
  const {showMapLink} = useMapLink();
  const createLink = useOnlineAction(createShareLink);
  const isOwner = map.role === 'owner';
  const hasLink = map.shareSlug !== null;

  function openPublishing() {
    onClose();
    navigation.navigate('PublishGuide', {mapId: map.id});
  }

  function openInvite() {
    onClose();
    void invite(map);
  }

  function openLink(linkedMap: PlaceMap) {
    onClose();
    showMapLink(linkedMap);
  }

  function requestLink() {
    if (hasLink) {
      openLink(map);
    } else {
      createLink.mutate(map.id, {onSuccess: openLink});
    }
  }

  return (
    <>
      <SheetHeading
        tile={<IconTile icon={EyeOff} tone="brand" />}
        title={t('share.noPlaces.title')}
        message={t('share.noPlaces.message')}
      />
      {isOwner ? (
        <>
          <NavigationRow
            icon={Globe}
            title={t('share.noPlaces.publish')}
            subtitle={t('share.noPlaces.publishDescription')}
            onPress={openPublishing}
          />
          <NavigationRow
            icon={UserPlus}
            title={t('share.noPlaces.invite')}
            subtitle={t('share.noPlaces.inviteDescription')}
            onPress={openInvite}
          />
        </>
      ) : (
        <Notice
          className="mx-gutter"
          message={t(
            hasLink
              ? 'share.noPlaces.ownerInvites'
              : 'share.noPlaces.ownerOnly',
          )}
        />
      )}
      {isOwner || hasLink ? (
        <Button
          variant="secondary"
          label={t('share.noPlaces.shareAnyway')}
          isLoading={createLink.isPending}
          onPress={requestLink}
          className="mx-gutter mt-3"
        />
      ) : (
        <Button
          label={t('common.ok')}
          onPress={onClose}
          className="mx-gutter mt-3"
        />
      )}
    </>
  );
}
