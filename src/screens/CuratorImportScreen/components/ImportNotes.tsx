import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {isInBbox} from '@/geo';
import type {Bbox} from '@/types/geo';

import type {EventImportPlan} from '../importPlan';

interface Props {
  plan: EventImportPlan;
  bbox: Bbox;
}

/** The omissions and doubts that apply only to an event. */
export function ImportNotes({
  plan: {file, paths, duplicateCount},
  bbox,
}: Props) {
  const {t} = useTranslation();
  const outsidePaths = paths.filter(
    path => !path.points.some(point => isInBbox(point, bbox)),
  );
  const counts = [
    ['duplicates', duplicateCount],
    ['outsidePaths', outsidePaths.length],
    ['descriptions', file.places.filter(place => place.note !== '').length],
  ] as const;
  const notes = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`curator.import.notes.${name}`, {count}));

  return notes.length > 0 && <Notice message={notes.join('\n')} />;
}
