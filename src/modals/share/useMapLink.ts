import {useTranslation} from 'react-i18next';

import type {PlaceMap} from '@/api/types';
import {useServices} from '@/hooks/useServices';
import {buildWebLink} from '@/links';

import {useShowLink} from './useShowLink';

type LinkKind = 'guide' | 'map';

/** Each function shows a link that already exists, so it works offline. */
export function useMapLink() {
  const {t} = useTranslation();
  const {serverUrl} = useServices();
  const showLink = useShowLink();

  function showSlug(kind: LinkKind, shareSlug: string, title: string) {
    showLink({
      title: t(`share.${kind}.title`),
      message: t(`share.${kind}.message`, {title}),
      text: t(`share.${kind}.text`, {title}),
      url: buildWebLink(serverUrl, {kind: 'map', shareSlug}),
    });
  }

  return {
    showGuideLink(shareSlug: string, title: string) {
      showSlug('guide', shareSlug, title);
    },
    showMapLink({kind, shareSlug, title}: PlaceMap) {
      if (shareSlug !== null) {
        showSlug(kind === 'publicGuide' ? 'guide' : 'map', shareSlug, title);
      }
    },
  };
}
