import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDebounce} from 'use-debounce';

import {countCharacters, MAX_SEARCH_TEXT_LENGTH} from '@/api/limits';
import {ErrorState} from '@/components/ErrorState';
import {FieldError} from '@/components/FieldError';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SearchField} from '@/components/SearchField';
import type {ScreenProps} from '@/types/navigation';

import {EmptyDirectory} from './components/EmptyDirectory';
import {GuideCard, GuideCardsSkeleton} from './components/GuideCard';
import {useGuideDirectory} from './useGuideDirectory';

const SEARCH_DEBOUNCE_MS = 400;

export function GuidesScreen({navigation, route}: ScreenProps<'Guides'>) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const isTooLong = countCharacters(text) > MAX_SEARCH_TEXT_LENGTH;
  const [searchText] = useDebounce(
    isTooLong ? '' : text.trim(),
    SEARCH_DEBOUNCE_MS,
  );
  const directory = useGuideDirectory(route.params.mapCenter, searchText);
  const {data: guides, error, hasNextPage} = directory;

  function loadNextPage() {
    if (hasNextPage && !directory.isFetchingNextPage && !error) {
      void directory.fetchNextPage();
    }
  }

  function renderStatus() {
    const retry = directory.isFetchNextPageError
      ? directory.fetchNextPage
      : directory.refetch;
    if (error && !directory.isFetching) {
      return guides?.length ? (
        <Notice
          icon={CloudOff}
          message={t('guides.directory.moreFailed')}
          action={{label: t('common.retry'), onPress: retry}}
          className="mx-gutter mb-5"
        />
      ) : (
        <ErrorState error={error} onRetry={retry} />
      );
    }
    if (!guides || hasNextPage) {
      return <GuideCardsSkeleton cardCount={guides ? 1 : 2} />;
    }
    return guides.length === 0 ? (
      <EmptyDirectory
        isSearching={searchText !== ''}
        onClearSearch={() => setText('')}
      />
    ) : null;
  }

  return (
    <ScreenFrame isScrollable={false}>
      <FlatList
        data={guides}
        keyExtractor={guide => guide.slug}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <>
            <ScreenTitle
              title={t('guides.directory.title')}
              subtitle={t('guides.directory.subtitle')}
            />
            <View className="gap-2 px-gutter pb-4">
              <SearchField
                label={t('guides.directory.search')}
                value={text}
                onChangeText={setText}
              />
              {isTooLong && (
                <FieldError
                  message={t('common.tooLong', {
                    maxLength: MAX_SEARCH_TEXT_LENGTH,
                  })}
                />
              )}
            </View>
          </>
        }
        ListFooterComponent={renderStatus()}
        renderItem={({item: guide}) => (
          <GuideCard
            guide={guide}
            onPress={() =>
              navigation.navigate('Guide', {shareSlug: guide.slug})
            }
          />
        )}
      />
    </ScreenFrame>
  );
}
