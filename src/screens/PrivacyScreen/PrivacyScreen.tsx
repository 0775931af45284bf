import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Radio from 'lucide-react-native/icons/radio';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {ExplanationRow} from '@/components/ExplanationRow';
import {NavigationRow} from '@/components/NavigationRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionHeading} from '@/components/SectionHeading';
import {useExport} from '@/modals/export/useExport';
import type {ScreenProps} from '@/types/navigation';

const TOPIC_ICONS = {
  tracking: LocateOff,
  advertising: MegaphoneOff,
  sharing: Lock,
  account: User,
  places: Bookmark,
  pings: Radio,
  sessions: KeyRound,
  reports: Flag,
  crew: Users,
  readers: Globe,
  search: Search,
  tiles: MapIcon,
  cache: Smartphone,
  packs: Ticket,
};

const SECTIONS = [
  {
    name: 'never',
    tone: 'success',
    topics: ['tracking', 'advertising', 'sharing'],
  },
  {
    name: 'server',
    tone: 'brand',
    topics: ['account', 'places', 'pings', 'sessions', 'reports'],
  },
  {name: 'transient', tone: 'default', topics: ['search', 'tiles']},
  {name: 'audience', tone: 'default', topics: ['crew', 'readers']},
  {name: 'device', tone: 'default', topics: ['cache', 'packs']},
] as const;

/** Keep its text consistent with docs/privacy.md. */
export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>) {
  const {t} = useTranslation();
  const {exportAccountData} = useExport();
  return (
    <ScreenFrame>
      <ScreenTitle
        title={t('settings.privacy')}
        subtitle={t('account.privacy.introduction')}
      />
      {SECTIONS.map(({name, tone, topics}) => (
        <Fragment key={name}>
          <SectionHeading title={t(`account.privacy.sections.${name}`)} />
          {topics.map(topic => (
            <ExplanationRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              tone={tone}
              title={t(`account.privacy.topics.${topic}.title`)}
              message={t(`account.privacy.topics.${topic}.message`)}
            />
          ))}
        </Fragment>
      ))}
      <SectionHeading title={t('settings.yourData')} />
      <NavigationRow
        icon={Upload}
        title={t('settings.export')}
        onPress={exportAccountData}
      />
      <NavigationRow
        icon={Trash}
        title={t('settings.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScreenFrame>
  );
}
