import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_PLACE_COUNT} from '@/api/limits';
import type {PlaceMap} from '@/api/types';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {useCanCreateMap} from '@/hooks/useCanCreateMap';
import {useFormatMapSummary} from '@/hooks/useFormatMapSummary';
import {useMaps} from '@/hooks/useLocalStore';
import type {MapDraft} from '@/sync';

import {SheetHeading} from '../SheetHeading';
import {MapOptionList} from './MapOptionList';
import {MapTile} from './MapTile';
import {NewMapForm} from './NewMapForm';

export interface MapChooserOptions {
  title: string;
  message?: string;
  /** A map without room for this many places cannot be chosen. Defaults to 1. */
  addedPlaceCount?: number;
  excludedMapId?: string;
  /** The initial values of the form for a new map. */
  suggestedMap?: Partial<MapDraft>;
}

export function MapChooser({
  title,
  message,
  addedPlaceCount = 1,
  excludedMapId,
  suggestedMap,
  onChoose,
}: MapChooserOptions & {onChoose: (map: PlaceMap) => void}) {
  const {t} = useTranslation();
  const formatSummary = useFormatMapSummary();
  const canCreateMap = useCanCreateMap();
  const maps = useMaps().filter(map => map.id !== excludedMapId);
  const [isCreating, setIsCreating] = useState(maps.length === 0);

  function renderRow(map: PlaceMap) {
    const freeCount = MAX_PLACE_COUNT - map.placeCount;
    const hasRoom = addedPlaceCount <= freeCount;
    const refusal =
      freeCount > 0
        ? t('maps.options.freeCount', {count: freeCount})
        : t('maps.options.full');
    return (
      <ListRow
        leading={<MapTile map={map} />}
        title={map.title}
        titleTone={hasRoom ? 'default' : 'muted'}
        subtitle={hasRoom ? formatSummary(map) : refusal}
        subtitleLineCount={2}
        onPress={hasRoom ? () => onChoose(map) : undefined}
      />
    );
  }

  return (
    <>
      <SheetHeading title={title} message={message} />
      {isCreating ? (
        <NewMapForm
          initialDraft={suggestedMap}
          onCreated={onChoose}
          onBack={maps.length > 0 ? () => setIsCreating(false) : undefined}
        />
      ) : (
        <>
          {canCreateMap && (
            <ListRow
              leading={<IconTile icon={Plus} tone="brand" />}
              title={t('maps.newMap')}
              titleTone="brand"
              onPress={() => setIsCreating(true)}
            />
          )}
          <MapOptionList maps={maps} renderRow={renderRow} />
        </>
      )}
    </>
  );
}
