import sortBy from 'lodash/sortBy';
import Route from 'lucide-react-native/icons/route';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {ScreenFrame} from '@/components/ScreenFrame';
import {Text} from '@/components/Text';
import {useFormatDistance} from '@/hooks/useFormatDistance';
import {QueryPlaceholder} from '@/screens/shared/curator/components/QueryStates';
import {SearchableList} from '@/screens/shared/curator/components/SearchableList';
import {
  getPathDistanceM,
  PATH_KINDS,
} from '@/screens/shared/curator/eventPaths';
import {usePaths} from '@/screens/shared/curator/queries';
import {useDescribePath} from '@/screens/shared/curator/useDescribePath';
import type {ScreenProps} from '@/types/navigation';

export function CuratorPathListScreen({
  navigation,
  route,
}: ScreenProps<'CuratorPathList'>) {
  const {eventId, mapCenter} = route.params;
  const {t} = useTranslation();
  const describePath = useDescribePath();
  const formatDistance = useFormatDistance();
  const query = usePaths(eventId);

  const rows = useMemo(() => {
    const unsortedRows = query.data?.map(path => ({
      ...path,
      searchTexts: [path.name, t(`curator.paths.kind.${path.kind}`)],
      distanceM: getPathDistanceM(mapCenter, path),
    }));
    return sortBy(
      unsortedRows,
      row => PATH_KINDS.indexOf(row.kind),
      row => row.distanceM,
    );
  }, [query.data, mapCenter, t]);

  return (
    <ScreenFrame title={t('curator.paths.title')} isScrollable={false}>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon={Route}
          title={t('curator.paths.emptyTitle')}
          message={t('curator.paths.emptyMessage')}
          action={{label: t('curator.backToMap'), onPress: navigation.goBack}}
        />
      )}
      {rows.length > 0 && (
        <SearchableList
          searchLabel={t('curator.paths.search')}
          items={rows}
          renderItem={row => (
            <ListRow
              {...describePath(row)}
              trailing={
                <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.2}>
                  {t('curator.paths.distance', {
                    distance: formatDistance(row.distanceM),
                  })}
                </Text>
              }
              onPress={() =>
                navigation.popTo('CuratorPaths', {eventId, pathId: row.id})
              }
            />
          )}
        />
      )}
    </ScreenFrame>
  );
}
