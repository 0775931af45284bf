import BookOpen from 'lucide-react-native/icons/book-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';

import {NavigationRow} from '@/components/NavigationRow';
import {SectionHeading} from '@/components/SectionHeading';

const LINK_ICONS = {map: BookOpen, invite: UserPlus};

interface Props {
  kind: keyof typeof LINK_ICONS;
  onOpen: () => void;
}

export function LinkPrompt({kind, onOpen}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeading title={t('search.section.mapLink')} />
      <NavigationRow
        icon={LINK_ICONS[kind]}
        title={t(`search.link.${kind}.title`)}
        subtitle={t(`search.link.${kind}.subtitle`)}
        onPress={onOpen}
      />
    </>
  );
}
