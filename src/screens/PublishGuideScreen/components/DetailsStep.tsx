import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_INTRODUCTION_LENGTH} from '@/api/limits';
import type {PlaceMap} from '@/api/types';
import {CheckRow} from '@/components/CheckRow';
import {FormTextField} from '@/components/FormTextField';
import {IconTile} from '@/components/IconTile';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useAccount} from '@/hooks/useSession';

import type {GuideDetails} from '../useGuideDraft';
import type {GuideSelection} from '../useGuideSelection';

const AUDIENCES = [
  {name: 'unlisted', icon: Link, isListed: false},
  {name: 'listed', icon: BookOpen, isListed: true},
] as const;

interface Props {
  map: PlaceMap;
  selection: GuideSelection;
  control: Control<GuideDetails>;
}

export function DetailsStep({map, selection, control}: Props) {
  const {t} = useTranslation();
  const {displayName} = useAccount();
  const {field} = useController({control, name: 'listed'});
  const publicCount = selection.selectedPlaces.length;
  const privateCount = selection.places.length - publicCount;
  const summary = [
    t('guides.publish.details.summary', {
      count: publicCount,
      name: displayName,
    }),
    t('guides.publish.details.privateCount', {count: privateCount}),
  ].join(' ');

  return (
    <View className="gap-4 pt-1">
      <View className="px-gutter">
        <FormTextField
          control={control}
          name="introduction"
          multiline
          label={t('guides.publish.details.introduction')}
          hint={t('places.form.optional')}
          placeholder={t('guides.publish.details.introductionPlaceholder')}
          characterLimit={MAX_INTRODUCTION_LENGTH}
        />
      </View>
      <View role="radiogroup" aria-label={t('guides.publish.details.audience')}>
        <Text variant="label" className="px-gutter py-1">
          {t('guides.publish.details.audience')}
        </Text>
        {AUDIENCES.map(({name, icon, isListed}) => {
          const isChecked = isListed === field.value;
          return (
            <CheckRow
              key={name}
              role="radio"
              isChecked={isChecked}
              leading={
                <IconTile icon={icon} tone={isChecked ? 'brand' : 'default'} />
              }
              title={t(`guides.publish.details.${name}`)}
              subtitle={t(`guides.publish.details.${name}Description`)}
              subtitleLineCount={4}
              onPress={() => field.onChange(isListed)}
            />
          );
        })}
      </View>
      <View className="gap-2 px-gutter">
        <Notice icon={Eye} variant="info" message={summary} />
        {map.kind === 'shared' && (
          <Notice
            variant="warning"
            message={t('guides.publish.details.revokesInvites')}
          />
        )}
        {map.kind !== 'publicGuide' && map.shareSlug !== null && (
          <Notice
            icon={Link}
            variant="warning"
            message={t('guides.publish.details.keepsLink')}
          />
        )}
      </View>
    </View>
  );
}
