import without from 'lodash/without';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {EventCover} from '@/components/event/EventCover';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';
import {Text} from '@/components/Text';
import {useActiveMap} from '@/hooks/useActiveMap';
import {useCanCreateMap} from '@/hooks/useCanCreateMap';
import {useFormatEventDates} from '@/hooks/useFormatEventDates';
import {useMaps} from '@/hooks/useLocalStore';
import {usePacks} from '@/hooks/usePacks';

import {INITIAL_ROW_COUNT, MapOptionList} from './MapOptionList';
import {MapRow} from './MapRow';
import {NoMapsState} from './NoMapsState';

export type SwitcherChoice =
  | {kind: 'activateMap' | 'openDetail'; mapId: string}
  | {kind: 'openEvent'; eventId: string}
  | {kind: 'openList' | 'createMap'};

interface Props {
  onChoose: (choice: SwitcherChoice) => void;
}

/** The user's order, except that an active map beyond the first page comes first. */
function orderMaps(maps: PlaceMap[], activeMap: PlaceMap): PlaceMap[] {
  return maps.indexOf(activeMap) < INITIAL_ROW_COUNT
    ? maps
    : [activeMap, ...without(maps, activeMap)];
}

export function MapSwitcher({onChoose}: Props) {
  const {t} = useTranslation();
  const maps = useMaps();
  const activeMap = useActiveMap();
  const canCreateMap = useCanCreateMap();

  function renderRow(map: PlaceMap) {
    return (
      <MapRow
        map={map}
        isActive={map.id === activeMap?.id}
        onPress={() => onChoose({kind: 'activateMap', mapId: map.id})}
        actions={
          <IconButton
            icon={List}
            label={t('maps.switcher.openDetail', {title: map.title})}
            className="mr-2.5 rounded-tile border border-border bg-surface"
            onPress={() => onChoose({kind: 'openDetail', mapId: map.id})}
          />
        }
      />
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-3 px-gutter pb-1">
        <Text role="heading" variant="heading" className="flex-1">
          {t('maps.switcher.title')}
        </Text>
        <Button
          variant="plain"
          size="inline"
          label={t('maps.switcher.allMaps')}
          onPress={() => onChoose({kind: 'openList'})}
        />
      </View>
      {activeMap ? (
        <MapOptionList
          maps={orderMaps(maps, activeMap)}
          renderRow={renderRow}
        />
      ) : (
        <NoMapsState />
      )}
      <EventRows onChoose={onChoose} />
      {canCreateMap && (
        <Button
          variant={activeMap ? 'tinted' : 'primary'}
          icon={Plus}
          label={t('maps.newMap')}
          className="mx-gutter mt-3"
          onPress={() => onChoose({kind: 'createMap'})}
        />
      )}
    </>
  );
}

function EventRows({onChoose}: Props) {
  const {t} = useTranslation();
  const formatDates = useFormatEventDates();
  const events = usePacks()
    .filter(pack => pack.installed)
    .map(pack => pack.event);
  return (
    <>
      {events.length > 0 && (
        <SectionHeading title={t('maps.switcher.events')} />
      )}
      {events.map(event => (
        <ListRow
          key={event.id}
          leading={
            <EventCover event={event} className="h-11 w-11 rounded-tile" />
          }
          title={event.title}
          subtitle={`${t('maps.kind.event')} · ${formatDates(event)}`}
          subtitleLineCount={2}
          trailing={<Icon icon={ChevronRight} tone="muted" />}
          className="pr-3"
          onPress={() => onChoose({kind: 'openEvent', eventId: event.id})}
        />
      ))}
    </>
  );
}
