import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';

import {
  addFacilities,
  MAX_FACILITY_NAME_LENGTH,
  removeFacility,
  updateFacility,
} from '@/api/curator';
import type {Facility, FacilityCategory} from '@/api/events';
import {showToast} from '@/components/showToast';
import {useTextSchema} from '@/hooks/useTextSchema';
import {useEventAction} from '@/screens/shared/curator/useEventAction';
import type {LatLon} from '@/types/geo';

/** The facility in the panel. Its name is in the form. */
export interface FacilityDraft {
  id: string;
  category: FacilityCategory;
  position: LatLon;
  /** Undefined for a new facility. */
  original?: Facility;
}

export type FacilityEditor = ReturnType<typeof useFacilityEditor>;

/** Leaves out untouched fields, which another curator may have changed since. */
function getChanges(original: Facility, {name, category, lat, lon}: Facility) {
  return {
    ...(name !== original.name && {name}),
    ...(category !== original.category && {category}),
    ...((lat !== original.lat || lon !== original.lon) && {lat, lon}),
  };
}

export function useFacilityEditor(
  eventId: string,
  facilities: Facility[] | undefined,
) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState<FacilityDraft | null>(null);
  const [isDraftChanged, setIsDraftChanged] = useState(false);
  const [lastCategory, setLastCategory] = useState<FacilityCategory>('toilet');
  const form = useForm({
    resolver: valibotResolver(
      v.object({name: useTextSchema(MAX_FACILITY_NAME_LENGTH)}),
    ),
    defaultValues: {name: ''},
  });
  const getDefaultName = (category: FacilityCategory) =>
    t(`events.category.${category}`);

  function replaceDraft(nextDraft: FacilityDraft | null, name = '') {
    setDraft(nextDraft);
    setIsDraftChanged(false);
    form.reset({name});
  }

  function changeDraft(changes: Partial<FacilityDraft>) {
    setDraft(current => current && {...current, ...changes});
    setIsDraftChanged(true);
  }

  function openFacility(original: Facility) {
    const {id, category, name, lat, lon} = original;
    // A default name stays blank in the form, so that it follows the category.
    replaceDraft(
      {id, category, position: {lat, lon}, original},
      name === getDefaultName(category) ? '' : name,
    );
  }

  const save = useEventAction(
    ['facilities'],
    (client, facility: Facility) => {
      // A new facility is in `facilities` if the reply to its first save was lost.
      const original =
        draft?.original ?? facilities?.find(({id}) => id === facility.id);
      return original
        ? updateFacility(
            client,
            eventId,
            facility.id,
            getChanges(original, facility),
          )
        : addFacilities(client, eventId, [facility]);
    },
    facility => {
      setLastCategory(facility.category);
      replaceDraft(null);
    },
  );
  const restore = useEventAction(['facilities'], (client, facility: Facility) =>
    addFacilities(client, eventId, [facility]),
  );
  const remove = useEventAction(
    ['facilities'],
    (client, facility: Facility) =>
      removeFacility(client, eventId, facility.id),
    facility => {
      replaceDraft(null);
      showToast(t('curator.facilities.removed', {name: facility.name}), {
        label: t('common.undo'),
        onPress: () => restore.mutate(facility),
      });
    },
  );

  const saveDraft = form.handleSubmit(({name}) => {
    if (draft) {
      const {id, category, position} = draft;
      save.mutate({
        id,
        category,
        name: name || getDefaultName(category),
        ...position,
      });
    }
  });

  return {
    draft,
    control: form.control,
    isDirty: form.formState.isDirty || isDraftChanged,
    isSaving: save.isPending,
    isRemoving: remove.isPending,
    openFacility,
    openNewFacility: (position: LatLon) =>
      replaceDraft({id: createUuid(), category: lastCategory, position}),
    changeDraft,
    closeDraft: () => replaceDraft(null),
    saveDraft,
    removeFacility: remove.mutate,
  };
}
