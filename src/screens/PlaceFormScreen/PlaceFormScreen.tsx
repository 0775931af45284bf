import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_PLACE_NAME_LENGTH, MAX_PLACE_NOTE_LENGTH} from '@/api/limits';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {MapChipField} from '@/components/MapChipField';
import {AlreadySavedNotice} from '@/components/place/AlreadySavedNotice';
import {SquareSummary} from '@/components/place/SquareSummary';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useMap, useMaps, usePlace} from '@/hooks/useLocalStore';
import {useReverseLookup} from '@/hooks/useReverseLookup';
import {useSquareOfCode} from '@/hooks/useSquareOfCode';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {useRunEditOnce} from '@/modals/useRunEdit';
import type {ScreenProps} from '@/types/navigation';

import {VisibilityField} from './components/VisibilityField';
import {type PlaceFormValues, usePlaceForm} from './usePlaceForm';
import {useSubmitPlace} from './useSubmitPlace';

export function PlaceFormScreen({navigation, route}: ScreenProps<'PlaceForm'>) {
  const {squareCode, placeId, suggestedName} = route.params;
  const {t} = useTranslation();
  const runEditOnce = useRunEditOnce();
  const maps = useMaps();
  const place = usePlace(placeId);
  const square = useSquareOfCode(squareCode);
  const nearest = useReverseLookup(square).data;
  const [initialSquareCode] = useState(squareCode);
  const hasMoved = squareCode !== initialSquareCode;

  const {control, formState, handleSubmit, setValue} = usePlaceForm(
    place,
    suggestedName ?? nearest?.placeName ?? '',
  );
  const {isDirty, dirtyFields} = formState;
  const map = useMap(useWatch({control, name: 'mapId'}));
  const disableDiscardGuard = useDiscardGuard(isDirty || hasMoved);
  const {savePlace, updatePlace} = useSubmitPlace(disableDiscardGuard);

  function changeMap(mapId: string) {
    setValue('mapId', mapId, {shouldDirty: true});
    setValue('visibility', 'private', {shouldDirty: true});
  }

  function submit({name, note, visibility}: PlaceFormValues) {
    if (!place) {
      const street = nearest?.street ?? undefined;
      savePlace({square, name, note, visibility, street}, map?.id);
      return;
    }
    // Sharing applies only in the map that it was chosen for, which may be gone,
    // or which another device may have moved the place out of.
    const isMapCurrent = map && (dirtyFields.mapId || map.id === place.mapId);
    // Untouched fields are left out: another device may have changed them since.
    updatePlace(place.id, {
      ...(dirtyFields.name && {name}),
      ...(dirtyFields.note && {note}),
      ...(dirtyFields.mapId && {mapId: map?.id}),
      ...((dirtyFields.visibility || dirtyFields.mapId) && {
        visibility: isMapCurrent ? visibility : 'private',
      }),
      ...(hasMoved && {square}),
    });
  }

  return (
    <ScreenFrame
      title={t(placeId ? 'places.form.editTitle' : 'places.form.saveTitle')}
      dismissKind="close"
      footer={
        <Button
          label={t(place ? 'places.form.saveChanges' : 'places.form.saveTitle')}
          onPress={handleSubmit(values => runEditOnce(() => submit(values)))}
        />
      }>
      <View className="gap-5 px-gutter pb-5 pt-3">
        <SquareSummary
          square={square}
          knownStreet={hasMoved ? undefined : place?.street}
          action={
            <Button
              variant="plain"
              size="inline"
              label={t('places.move.action')}
              onPress={() => navigation.navigate('MovePlace', {squareCode})}
            />
          }
        />
        <AlreadySavedNotice squareCode={squareCode} excludedPlaceId={placeId} />
        <FormTextField
          control={control}
          name="name"
          label={t('places.form.name')}
          placeholder={t('places.form.namePlaceholder')}
          characterLimit={MAX_PLACE_NAME_LENGTH}
          autoFocus={!placeId}
          selectTextOnFocus={!placeId && !dirtyFields.name}
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="note"
          multiline
          label={t('places.form.note')}
          hint={t('places.form.optional')}
          placeholder={t('places.form.notePlaceholder')}
          characterLimit={MAX_PLACE_NOTE_LENGTH}
        />
      </View>
      {maps.length > 0 && (
        <MapChipField
          label={t('places.form.map')}
          maps={maps}
          selectedId={map?.id}
          onChange={changeMap}
          className="pb-5"
        />
      )}
      <VisibilityField control={control} map={map} />
    </ScreenFrame>
  );
}
