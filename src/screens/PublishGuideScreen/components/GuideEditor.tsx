import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place, PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useSyncStatus} from '@/hooks/useSyncStatus';

import {DetailsStep} from './DetailsStep';
import {OrderStep} from './OrderStep';
import {PlacesStep} from './PlacesStep';
import {useGuideDraft, type PublishResult} from '../useGuideDraft';

const STEPS = ['places', 'order', 'details'] as const;

interface Props {
  map: PlaceMap;
  places: Place[];
  onPublished: (result: PublishResult) => void;
}

export function GuideEditor({map, places, onPublished}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useSyncStatus() === 'offline';
  const [step, setStep] = useState<(typeof STEPS)[number]>('places');
  const {isUpdate, selection, placeIds, form, publishAction} = useGuideDraft(
    map,
    places,
    onPublished,
  );
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  const hasList =
    step === 'places' || (step === 'order' && placeIds.length > 0);
  const submitDraft = form.handleSubmit(
    details => publishAction.mutate(details),
    () => setStep('details'),
  );

  function getMainAction() {
    if (isUpdate) {
      return {label: t('guides.publish.update'), onPress: submitDraft};
    }
    const action = nextStep
      ? {label: t('guides.publish.next'), onPress: () => setStep(nextStep)}
      : {label: t('guides.publish.submit'), onPress: submitDraft};
    return placeIds.length > 0
      ? action
      : {...action, label: t('guides.publish.placeRequired'), isDisabled: true};
  }

  function openPreview() {
    navigation.navigate('GuidePreview', {
      mapId: map.id,
      placeIds,
      introduction: form.getValues('introduction').trim(),
    });
  }

  return (
    <ScreenFrame
      title={t(isUpdate ? 'guides.publish.editTitle' : 'guides.publish.title')}
      dismissKind="close"
      isScrollable={!hasList}
      headerAction={
        <Button
          variant="plain"
          size="inline"
          label={t('guides.preview.open')}
          onPress={openPreview}
          className="px-2.5"
        />
      }
      footer={
        <>
          {isOffline && (
            <Notice
              icon={CloudOff}
              variant="warning"
              message={t('guides.publish.offline')}
            />
          )}
          <Button {...getMainAction()} isLoading={publishAction.isPending} />
        </>
      }>
      <View className="px-gutter pb-3">
        <SegmentedControl
          label={t('guides.publish.stepsLabel')}
          options={STEPS.map(value => ({
            value,
            label: t(`guides.publish.steps.${value}`),
          }))}
          value={step}
          onChange={setStep}
        />
      </View>
      {step === 'places' && <PlacesStep selection={selection} />}
      {step === 'order' && (
        <OrderStep
          selection={selection}
          color={map.colour}
          onChoosePlaces={() => setStep('places')}
        />
      )}
      {step === 'details' && (
        <DetailsStep map={map} selection={selection} control={form.control} />
      )}
    </ScreenFrame>
  );
}
