import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {InvitePreview} from '@/api/types';
import {Avatar} from '@/components/Avatar';
import {Button} from '@/components/Button';
import {ExplanationRow} from '@/components/ExplanationRow';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/hooks/useAppNavigation';
import {useCanCreateMap} from '@/hooks/useCanCreateMap';
import {useAccount} from '@/hooks/useSession';
import {MAP_COLORS} from '@/theme/tokens';

import {useJoinMap} from '../useJoinMap';
import {CrewArtwork} from './CrewArtwork';

const TERMS = [
  {name: 'private', icon: Lock, tone: 'brand'},
  {name: 'pings', icon: Radio, tone: 'ping'},
  {name: 'leave', icon: LogOut, tone: 'success'},
] as const;

interface Props {
  token: string;
  preview: InvitePreview;
  /** Called when the server refuses to join, which means `preview` is out of date. */
  onRefusal: () => void;
}

export function OpenInvite({token, preview, onRefusal}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id, displayName} = useAccount();
  const isUnderMapLimit = useCanCreateMap();
  const {startJoining, isJoining} = useJoinMap(token, onRefusal);
  const peopleCount = t('common.peopleCount', {count: preview.memberCount});

  const footer =
    isUnderMapLimit || isJoining ? (
      <Button
        label={t('crew.join.confirm')}
        isLoading={isJoining}
        onPress={startJoining}
      />
    ) : (
      <>
        <Notice variant="warning" message={t('crew.join.mapLimit')} />
        <Button
          label={t('crew.join.manageMaps')}
          onPress={() => navigation.navigate('Maps')}
        />
      </>
    );

  return (
    <ScreenFrame dismissKind="close" footer={footer}>
      <CrewArtwork color={MAP_COLORS[preview.colour]} />
      <Text variant="bodyStrong" tone="brand" className="px-gutter pb-1 pt-5">
        {t('crew.join.invitedBy', {name: preview.inviterName})}
      </Text>
      <ScreenTitle
        title={preview.mapTitle}
        subtitle={`${t('maps.kind.shared')} · ${peopleCount}`}
      />
      {TERMS.map(({name, icon, tone}) => (
        <ExplanationRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`crew.join.terms.${name}.title`)}
          message={t(`crew.join.terms.${name}.message`)}
        />
      ))}
      <View className="mx-gutter my-2 h-px bg-border" />
      <ListRow
        leading={<Avatar userId={id} displayName={displayName} />}
        title={displayName}
        subtitle={t('crew.join.nameHint')}
        subtitleLineCount={3}
        trailing={
          <Button
            variant="plain"
            size="inline"
            label={t('common.edit')}
            accessibilityLabel={t('settings.editName')}
            onPress={() => navigation.navigate('DisplayName')}
          />
        }
      />
    </ScreenFrame>
  );
}
