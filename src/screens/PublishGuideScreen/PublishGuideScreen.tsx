import {useState} from 'react';

import {useMap, usePlaces} from '@/hooks/useLocalStore';
import type {ScreenProps} from '@/types/navigation';

import {BlockedState} from './components/BlockedState';
import {GuideEditor} from './components/GuideEditor';
import {SuccessState} from './components/SuccessState';
import type {PublishResult} from './useGuideDraft';

export function PublishGuideScreen({route}: ScreenProps<'PublishGuide'>) {
  const {mapId} = route.params;
  const map = useMap(mapId);
  const places = usePlaces(mapId);
  const [result, setResult] = useState<PublishResult>();

  if (!map) {
    return <BlockedState cause="missing" mapId={mapId} />;
  }
  if (result) {
    return <SuccessState {...result} />;
  }
  if (map.role !== 'owner') {
    return <BlockedState cause="notOwner" mapId={mapId} />;
  }
  if (map.memberCount > 1) {
    return <BlockedState cause="hasMembers" mapId={mapId} />;
  }
  if (places.length === 0) {
    return <BlockedState cause="noPlaces" mapId={mapId} />;
  }
  return <GuideEditor map={map} places={places} onPublished={setResult} />;
}
