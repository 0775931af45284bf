import Lock from 'lucide-react-native/icons/lock';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {showToast} from '@/components/showToast';
import {useActivateMap} from '@/hooks/useActivateMap';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useMap} from '@/hooks/useLocalStore';
import {useSession} from '@/hooks/useSession';
import {MapFields} from '@/modals/maps/MapFields';
import {MapTile} from '@/modals/maps/MapTile';
import {useMapForm} from '@/modals/maps/useMapForm';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {useRunEditOnce} from '@/modals/useRunEdit';
import {MissingMapState} from '@/screens/shared/MissingMapState';
import type {MapDraft} from '@/sync';
import type {ScreenProps} from '@/types/navigation';

export function MapFormScreen({route}: ScreenProps<'MapForm'>) {
  const {mapId} = route.params;
  const map = useMap(mapId);
  return mapId && !map ? <MissingMapState /> : <MapForm map={map} />;
}

function MapForm({map}: {map: PlaceMap | undefined}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {maps} = useSession();
  const runEditOnce = useRunEditOnce();
  const activateMap = useActivateMap();
  const {control, formState, handleSubmit} = useMapForm(map);
  const {isDirty, dirtyFields} = formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const [title, colour] = useWatch({control, name: ['title', 'colour']});
  const kind = map?.kind ?? 'personal';

  function saveMap(draft: MapDraft) {
    if (map) {
      // Untouched fields are left out: another device may have changed them since.
      maps.update(map.id, {
        ...(dirtyFields.title && {title: draft.title}),
        ...(dirtyFields.colour && {colour: draft.colour}),
      });
    } else {
      activateMap(maps.create(draft).id);
      showToast(t('maps.form.created', {title: draft.title}));
    }
    disableDiscardGuard();
    navigation.goBack();
  }

  return (
    <ScreenFrame
      title={t(map ? 'maps.form.editTitle' : 'maps.newMap')}
      dismissKind="close"
      footer={
        <Button
          label={t(map ? 'maps.form.saveChanges' : 'maps.form.create')}
          onPress={handleSubmit(draft => runEditOnce(() => saveMap(draft)))}
        />
      }>
      <View className="gap-5 px-gutter pt-3">
        <View aria-hidden className="rounded-card border border-border py-1.5">
          <ListRow
            className="-mx-1"
            leading={<MapTile map={{kind, colour}} />}
            title={title.trim() || t('maps.form.untitled')}
            titleTone={title.trim() ? 'default' : 'muted'}
            subtitle={t(`maps.kind.${kind}`)}
          />
        </View>
        <MapFields control={control} autoFocus={!map} />
        {!map && <Notice icon={Lock} message={t('maps.form.startsPrivate')} />}
      </View>
    </ScreenFrame>
  );
}
