import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {SectionHeading} from '@/components/SectionHeading';
import {SkeletonRows} from '@/components/Skeleton';
import {Spinner} from '@/components/Spinner';
import {GUTTER} from '@/theme/tokens';
import type {LatLon} from '@/types/geo';

import {ResultRow} from './ResultRow';
import {EmptyResults, StreetLookupStatus} from './StreetLookupStatus';
import type {SearchSection} from '../buildSections';
import type {SearchItem} from '../searchItems';
import {STREETS_SECTION_ID, type SearchResults} from '../useSearchResults';

/** Keeps a long section from pushing the streets far down the list. */
const COLLAPSED_ITEM_COUNT = 4;
const ALWAYS_EXPANDED_IDS = [STREETS_SECTION_ID];

type Row = {key: string} & (
  | {type: 'heading' | 'expander'; section: SearchSection}
  | {type: 'item'; item: SearchItem}
  | {type: 'status'}
);

interface Props {
  text: string;
  results: SearchResults;
  mapCenter: LatLon;
  onOpen: (item: SearchItem) => void;
}

function buildRows(section: SearchSection, isExpanded: boolean): Row[] {
  const {id, items} = section;
  // The expander takes a row itself, so it never stands for a single item.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ITEM_COUNT + 1;
  const rows: Row[] = [{type: 'heading', key: `heading:${id}`, section}];
  for (const item of isCollapsed
    ? items.slice(0, COLLAPSED_ITEM_COUNT)
    : items) {
    rows.push({type: 'item', key: item.id, item});
  }
  if (isCollapsed) {
    rows.push({type: 'expander', key: `expander:${id}`, section});
  }
  if (items.length === 0) {
    rows.push({type: 'status', key: `status:${id}`});
  }
  return rows;
}

export function ResultList({text, results, mapCenter, onOpen}: Props) {
  const {sections, streetLookup, problem, isLoading} = results;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Row>>(null);
  const [expandedIds, setExpandedIds] = useState(ALWAYS_EXPANDED_IDS);
  const isEmpty =
    !isLoading && !problem && sections.every(({items}) => items.length === 0);
  const rows = isEmpty
    ? []
    : sections.flatMap(section =>
        buildRows(section, expandedIds.includes(section.id)),
      );

  useEffect(() => {
    setExpandedIds(ALWAYS_EXPANDED_IDS);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [text]);

  function renderRow(row: Row) {
    return match(row)
      .with({type: 'heading'}, ({section: {id, title, items}}) => {
        const isRefreshing =
          isLoading && id === STREETS_SECTION_ID && items.length > 0;
        return (
          <SectionHeading
            title={title}
            action={isRefreshing && <Spinner tone="muted" />}
          />
        );
      })
      .with({type: 'item'}, ({item}) => (
        <ResultRow item={item} mapCenter={mapCenter} onOpen={onOpen} />
      ))
      .with({type: 'expander'}, ({section: {id, items}}) => (
        <Button
          variant="plain"
          size="inline"
          icon={ChevronDown}
          label={t('search.showMore', {
            count: items.length - COLLAPSED_ITEM_COUNT,
          })}
          onPress={() => setExpandedIds([...expandedIds, id])}
        />
      ))
      .with({type: 'status'}, () => (
        <StreetLookupStatus lookup={streetLookup} />
      ))
      .exhaustive();
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      windowSize={5}
      renderItem={({item}) => renderRow(item)}
      keyExtractor={row => row.key}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}
      ListHeaderComponent={
        problem && (
          <Notice
            variant="warning"
            icon={TriangleAlert}
            message={problem.message}
            action={
              problem.retry && {
                label: t('common.retry'),
                onPress: problem.retry,
              }
            }
            className="mx-4 mt-2"
          />
        )
      }
      ListEmptyComponent={
        <>
          {isLoading && <SkeletonRows rowCount={1} />}
          {isEmpty && <EmptyResults lookup={streetLookup} />}
        </>
      }
    />
  );
}
