import sortBy from 'lodash/sortBy';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Facility} from '@/api/events';
import type {Place} from '@/api/types';
import {Button} from '@/components/Button';
import {FacilityTile} from '@/components/event/FacilityTile';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {getDistanceM} from '@/geo';
import {useFormatOffset} from '@/hooks/useFormatOffset';
import type {LatLon} from '@/types/geo';

import {SheetHeading} from './SheetHeading';
import {useShowSheet} from './useShowSheet';

// A sheet does not recycle rows, and an event can have 2,000 facilities.
const PAGE_SIZE = 20;

type Candidate = Facility | Place;

interface Options {
  title: string;
  candidates: Candidate[];
  mapCenter: LatLon;
}

/** Returns a function that lists candidates, nearest first, and resolves to the choice. */
export function usePickNearest(): (
  options: Options,
) => Promise<Candidate | undefined> {
  const showSheet = useShowSheet();
  return options =>
    showSheet<Candidate>(options.title, close => (
      <NearestList {...options} onPick={close} />
    ));
}

function NearestList({
  title,
  candidates,
  mapCenter,
  onPick,
}: Options & {onPick: (candidate: Candidate) => void}) {
  const {t} = useTranslation();
  const formatOffset = useFormatOffset();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const nearestFirst = sortBy(candidates, candidate =>
    getDistanceM(mapCenter, candidate),
  );

  function renderRow(candidate: Candidate) {
    const isFacility = 'category' in candidate;
    const kind = isFacility
      ? t(`events.category.${candidate.category}`)
      : t('events.map.savedPlace');
    return (
      <ListRow
        key={candidate.id}
        leading={
          isFacility ? (
            <FacilityTile category={candidate.category} />
          ) : (
            <IconTile icon={Bookmark} tone="brand" />
          )
        }
        title={candidate.name}
        subtitle={`${formatOffset(mapCenter, candidate)} · ${kind}`}
        onPress={() => onPick(candidate)}
      />
    );
  }

  return (
    <>
      <SheetHeading title={title} message={t('events.map.nearestMessage')} />
      {nearestFirst.slice(0, rowCount).map(renderRow)}
      {rowCount < candidates.length && (
        <Button
          variant="secondary"
          label={t('events.map.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          className="mx-gutter mt-2"
        />
      )}
    </>
  );
}
