import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {registerDeviceToken} from '@/api/accounts';
import type {Ping} from '@/api/types';
import {showToast} from '@/components/showToast';
import {useActivePings} from '@/hooks/usePings';
import {useServices} from '@/hooks/useServices';
import {useSession} from '@/hooks/useSession';
import {buildAppLink} from '@/links';
import type {DeviceToken, PushMessage} from '@/types/services';

/** A query, so that a failed upload is repeated when the connection returns. */
function useUploadDeviceToken(deviceToken: DeviceToken | undefined): void {
  const {client} = useSession();
  useQuery({
    queryKey: ['deviceToken', deviceToken],
    queryFn: deviceToken
      ? () => registerDeviceToken(client, deviceToken).then(() => deviceToken)
      : skipToken,
  });
}

/** Shows other members' pings as notifications for as long as they are active. */
export function usePingNotifications(): void {
  const {t} = useTranslation();
  const {push} = useServices();
  const session = useSession();
  const activePings = useActivePings();
  const [deviceToken, setDeviceToken] = useState<DeviceToken>();
  useUploadDeviceToken(deviceToken);

  const buildMessage = useEffectEvent((ping: Ping): PushMessage => ({
    id: ping.id,
    title: t('pings.notifications.title', {
      name: ping.senderName,
      title: session.store.getMap(ping.mapId)?.title ?? '',
    }),
    body: ping.message || t('pings.defaultMessage'),
    url: buildAppLink({kind: 'square', squareCode: ping.squareCode}),
    expiresAtMs: Date.parse(ping.expiresAt),
  }));

  useEffect(() => {
    void push
      .register({
        channelName: t('pings.title'),
        subscribe: listener =>
          session.subscribeToPings(ping => listener(buildMessage(ping))),
      })
      .then(setDeviceToken);
    const unsubscribe = push.onMessage(async message => {
      if ((await push.checkPermission()) !== 'granted') {
        showToast(message.title);
      }
    });
    return () => {
      unsubscribe();
      void push.unregister();
    };
  }, [push, session, t]);

  useEffect(() => {
    void push.retainNotifications(activePings.map(ping => ping.id));
  }, [push, activePings]);
}
