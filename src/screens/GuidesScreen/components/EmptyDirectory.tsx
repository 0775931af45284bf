import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {useAppNavigation} from '@/hooks/useAppNavigation';

interface Props {
  isSearching: boolean;
  onClearSearch: () => void;
}

export function EmptyDirectory({isSearching, onClearSearch}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cause = isSearching ? 'noMatches' : 'empty';
  return (
    <EmptyState
      icon={isSearching ? SearchX : BookOpen}
      title={t(`guides.directory.${cause}.title`)}
      message={t(`guides.directory.${cause}.message`)}
      action={{
        label: t(`guides.directory.${cause}.action`),
        onPress: isSearching
          ? onClearSearch
          : () => navigation.navigate('Maps'),
      }}
    />
  );
}
