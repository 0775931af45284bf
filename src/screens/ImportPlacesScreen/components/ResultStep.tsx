import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place} from '@/api/types';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {useLocalStore, useMap} from '@/hooks/useLocalStore';
import {useShowOnMap} from '@/hooks/useShowOnMap';

import {ImportFrame} from './ImportFrame';
import {SyncProgress} from './SyncProgress';

interface Props {
  /** The imported places that still exist. */
  places: Place[];
  onUndo: () => void;
}

export function ResultStep({places, onUndo}: Props) {
  const {t} = useTranslation();
  const {showMap} = useShowOnMap();
  // Not the chosen map: sync moves places that their map refuses to the default one.
  const map = useMap(places[0]?.mapId);
  const count = places.length;
  const syncedCount = useLocalStore(
    store => places.filter(({id}) => !store.getUnsyncedIds().has(id)).length,
  );

  return (
    <ImportFrame
      footer={
        <Button
          icon={MapIcon}
          label={t('files.result.showOnMap')}
          onPress={() => map && showMap(map.id)}
        />
      }>
      <EmptyState
        icon={Check}
        title={t('files.result.title', {count})}
        message={t('files.result.message', {title: map?.title ?? ''})}>
        <View className="mt-4 self-stretch">
          <SyncProgress count={count} syncedCount={syncedCount} />
        </View>
        <Button
          variant="plain"
          size="pill"
          icon={Undo}
          label={t('files.result.undo')}
          onPress={onUndo}
        />
      </EmptyState>
    </ImportFrame>
  );
}
