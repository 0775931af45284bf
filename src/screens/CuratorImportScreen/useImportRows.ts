import CircleOff from 'lucide-react-native/icons/circle-off';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FACILITY_ICONS} from '@/components/event/facilityIcons';
import {useShowMenu} from '@/modals/useShowMenu';
import {FACILITY_CATEGORIES} from '@/packs';
import {createImportedPlace} from '@/placeFiles';
import type {FoundSquares} from '@/screens/shared/fileImport/useFoundSquares';
import {getSquareCenter} from '@/square';

import {
  createRow,
  type EventImportPlan,
  hasCategory,
  type ImportRow,
} from './importPlan';

type CategoryChoices = Record<string, Pick<ImportRow, 'category'>>;

function getFoundRows(
  {file, unresolvedIds}: EventImportPlan,
  foundSquares: FoundSquares,
): ImportRow[] {
  return file.unresolved.flatMap((place, index) => {
    const id = unresolvedIds[index];
    const square = foundSquares.get(index);
    return id && square
      ? createRow(id, createImportedPlace(place, getSquareCenter(square)))
      : [];
  });
}

export function useImportRows(
  plan: EventImportPlan,
  foundSquares: FoundSquares,
) {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  const [choices, setChoices] = useState<CategoryChoices>();
  const rows = useMemo(
    () =>
      [...getFoundRows(plan, foundSquares), ...plan.rows].map(row => ({
        ...row,
        ...choices?.[row.id],
      })),
    [plan, foundSquares, choices],
  );

  function setCategory(
    targetRows: ImportRow[],
    category: ImportRow['category'],
  ) {
    const entries = targetRows.map(row => [row.id, {category}]);
    setChoices(current => ({...current, ...Object.fromEntries(entries)}));
  }

  function chooseCategory(menuTitle: string, targetRows: ImportRow[]) {
    showMenu(menuTitle, [
      ...FACILITY_CATEGORIES.map(category => ({
        icon: FACILITY_ICONS[category],
        label: t(`events.category.${category}`),
        onPress: () => setCategory(targetRows, category),
      })),
      targetRows.some(hasCategory) && {
        icon: CircleOff,
        label: t('curator.import.leaveOut'),
        isDestructive: true,
        onPress: () => setCategory(targetRows, null),
      },
    ]);
  }

  return {rows, chooseCategory, hasChoices: choices !== undefined};
}
