import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import type {Visibility} from '@/api/types';

import {Tag} from '../Tag';

export const VISIBILITY_ICONS = {private: Lock, crew: Users, public: Globe};

export function VisibilityTag({visibility}: {visibility: Visibility}) {
  const {t} = useTranslation();
  return (
    <Tag
      icon={VISIBILITY_ICONS[visibility]}
      label={t(`places.visibility.${visibility}`)}
      variant={visibility === 'private' ? 'neutral' : 'tinted'}
    />
  );
}
