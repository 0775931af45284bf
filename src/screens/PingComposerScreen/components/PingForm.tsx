import {valibotResolver} from '@hookform/resolvers/valibot';
import Radio from 'lucide-react-native/icons/radio';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as v from 'valibot';

import {MAX_PING_MESSAGE_LENGTH} from '@/api/limits';
import type {PingDuration} from '@/api/pings';
import type {PlaceMap} from '@/api/types';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {IconTile} from '@/components/IconTile';
import {MapChipField} from '@/components/MapChipField';
import {SquareSummary} from '@/components/place/SquareSummary';
import {SegmentedControl} from '@/components/SegmentedControl';
import {useTextSchema} from '@/hooks/useTextSchema';
import {useCrewActions} from '@/modals/crew/useCrewActions';
import {SheetHeading} from '@/modals/SheetHeading';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {encodeSquareCode} from '@/square';
import type {PingDraft} from '@/sync';
import type {Square} from '@/types/geo';

const DURATIONS: PingDuration[] = [15, 30, 60];

interface Props {
  square: Square;
  sharedMaps: PlaceMap[];
  defaultMap: PlaceMap;
  onSend: (draft: PingDraft) => void;
}

export function PingForm({square, sharedMaps, defaultMap, onSend}: Props) {
  const {t} = useTranslation();
  const {invite} = useCrewActions();
  const [durationMinutes, setDurationMinutes] = useState<PingDuration>(15);
  const [mapId, setMapId] = useState(defaultMap.id);
  const schema = v.object({message: useTextSchema(MAX_PING_MESSAGE_LENGTH)});
  const {control, formState, handleSubmit} = useForm({
    resolver: valibotResolver(schema),
    defaultValues: {message: ''},
  });
  useDiscardGuard(formState.isDirty);

  const map = sharedMaps.find(({id}) => id === mapId) ?? defaultMap;
  const send = handleSubmit(({message}) =>
    onSend({
      mapId: map.id,
      squareCode: encodeSquareCode(square),
      message,
      durationMinutes,
    }),
  );

  return (
    <>
      <SheetHeading
        title={t('pings.composer.title')}
        message={t('pings.composer.privacy')}
      />
      <View className="gap-3 px-gutter pb-3">
        <SquareSummary
          square={square}
          tile={<IconTile icon={Radio} tone="ping" />}
        />
        <FormTextField
          control={control}
          name="message"
          isLabelHidden
          label={t('pings.composer.message')}
          placeholder={t('pings.composer.messagePlaceholder')}
          characterLimit={MAX_PING_MESSAGE_LENGTH}
          enterKeyHint="done"
        />
        <SegmentedControl
          label={t('pings.composer.duration')}
          options={DURATIONS.map(minutes => ({
            value: minutes,
            label: t('pings.composer.minutes', {minutes}),
          }))}
          value={durationMinutes}
          onChange={setDurationMinutes}
        />
      </View>
      <MapChipField
        isLabelHidden
        label={t('pings.composer.map')}
        maps={sharedMaps}
        selectedId={map.id}
        onChange={setMapId}
      />
      <View className="px-gutter pt-3">
        {map.memberCount > 1 ? (
          <Button
            variant="ping"
            icon={Radio}
            label={t('pings.composer.send', {count: map.memberCount - 1})}
            onPress={send}
          />
        ) : (
          <Button
            icon={UserPlus}
            label={t('pings.composer.inviteFirst')}
            onPress={() => invite(map)}
          />
        )}
      </View>
    </>
  );
}
