import {valibotResolver} from '@hookform/resolvers/valibot';
import {useQueryClient} from '@tanstack/react-query';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import * as v from 'valibot';

import {publishGuide} from '@/api/guides';
import {MAX_INTRODUCTION_LENGTH} from '@/api/limits';
import type {Place, PlaceMap} from '@/api/types';
import {useTextSchema} from '@/hooks/useTextSchema';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {useOnlineAction} from '@/modals/useOnlineAction';

import {useGuideSelection} from './useGuideSelection';

export interface GuideDetails {
  introduction: string;
  listed: boolean;
}

export interface PublishResult {
  map: PlaceMap;
  placeCount: number;
  isUpdate: boolean;
  /** The author asked for a listing, but the operator has unlisted the guide. */
  isListingBlocked: boolean;
}

export function useGuideDraft(
  map: PlaceMap,
  places: Place[],
  onPublished: (result: PublishResult) => void,
) {
  const queryClient = useQueryClient();
  // The pull that follows publishing changes the kind before `onPublished` runs.
  const [initialKind] = useState(map.kind);
  const isUpdate = initialKind === 'publicGuide' && map.kind === 'publicGuide';
  const selection = useGuideSelection(places);
  const placeIds = selection.selectedPlaces.map(place => place.id);

  const schema = v.object({
    introduction: useTextSchema(MAX_INTRODUCTION_LENGTH),
    listed: v.boolean(),
  });
  const form = useForm<GuideDetails>({
    resolver: valibotResolver(schema),
    values: {introduction: map.introduction, listed: map.listed},
    resetOptions: {keepDirtyValues: true},
  });
  const {dirtyFields} = form.formState;
  useDiscardGuard(selection.isDirty || !isEmpty(dirtyFields));

  const publishAction = useOnlineAction(
    (client, details: GuideDetails) =>
      publishGuide(client, map.id, {...details, placeIds}),
    (publishedMap, {listed}) => {
      void queryClient.invalidateQueries({queryKey: ['guides']});
      onPublished({
        map: publishedMap,
        placeCount: placeIds.length,
        isUpdate,
        isListingBlocked: listed && !publishedMap.listed,
      });
    },
  );

  return {isUpdate, selection, placeIds, form, publishAction};
}
