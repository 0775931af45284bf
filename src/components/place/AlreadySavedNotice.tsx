import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import {useTranslation} from 'react-i18next';

import type {Place} from '@/api/types';
import {useMap} from '@/hooks/useLocalStore';
import {usePlaceAtSquare} from '@/hooks/usePlaceAtSquare';

import {Notice} from '../Notice';

interface Props {
  squareCode: string;
  excludedPlaceId?: string;
  onOpen?: (place: Place) => void;
}

/** Renders nothing unless another place is saved at `squareCode`. */
export function AlreadySavedNotice({
  squareCode,
  excludedPlaceId,
  onOpen,
}: Props) {
  const {t} = useTranslation();
  const place = usePlaceAtSquare(squareCode, excludedPlaceId);
  const map = useMap(place?.mapId);

  if (!place || !map) {
    return null;
  }
  return (
    <Notice
      icon={BookmarkCheck}
      message={t('places.alreadySaved', {name: place.name, title: map.title})}
      action={onOpen && {label: t('common.open'), onPress: () => onOpen(place)}}
    />
  );
}
