import {useTranslation} from 'react-i18next';

import {isRefusal} from '@/api/ApiError';
import {joinMap} from '@/api/invites';
import {showToast} from '@/components/showToast';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {useOfferNotifications} from '@/modals/useOfferNotifications';
import {useOnlineAction} from '@/modals/useOnlineAction';

export function useJoinMap(token: string, onRefusal: () => void) {
  const {t} = useTranslation();
  const {showMap} = useShowOnMap();
  const offerNotifications = useOfferNotifications();
  const {mutate, isPending} = useOnlineAction(
    client => joinMap(client, token),
    map => showToast(t('crew.join.done', {title: map.title})),
  );

  // The callbacks of mutate are skipped if the user has closed the screen.
  function startJoining() {
    mutate(undefined, {
      onSuccess: map => {
        showMap(map.id);
        void offerNotifications();
      },
      onError: error => {
        if (isRefusal(error)) {
          onRefusal();
        }
      },
    });
  }

  return {startJoining, isJoining: isPending};
}
