import {useSetAtom} from 'jotai';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {openSheetsAtom} from '@/atoms/sheets';
import {showToast} from '@/components/showToast';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useServices} from '@/hooks/useServices';
import {useShowOnMap} from '@/hooks/useShowOnMap';
import {parseLink} from '@/links';
import {decodeSquareCode} from '@/square';

import type {PendingLink} from './usePendingLink';

export function useOpenPendingLink({url, clear}: PendingLink): void {
  const {t} = useTranslation();
  const {serverUrl} = useServices();
  const navigation = useAppNavigation();
  const {showSquare} = useShowOnMap();
  const setOpenSheets = useSetAtom(openSheetsAtom);

  const openLink = useEffectEvent((linkUrl: string) => {
    setOpenSheets([]);
    match(parseLink(linkUrl, serverUrl))
      .with({kind: 'square'}, ({squareCode, name}) => {
        const square = decodeSquareCode(squareCode);
        if (square) {
          showSquare({square, name});
        }
      })
      .with({kind: 'map'}, ({shareSlug, placeId}) =>
        navigation.navigate('Guide', {shareSlug, placeId}),
      )
      .with({kind: 'invite'}, ({token}) =>
        navigation.navigate('JoinMap', {token}),
      )
      .with(null, () => showToast(t('common.invalidLink')))
      .exhaustive();
  });

  useEffect(() => {
    if (url !== undefined) {
      clear();
      openLink(url);
    }
  }, [url, clear]);
}
