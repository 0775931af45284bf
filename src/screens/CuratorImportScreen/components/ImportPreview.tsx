import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import type {CuratorEvent} from '@/api/curator';
import {CheckRow} from '@/components/CheckRow';
import {IconTile} from '@/components/IconTile';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {isInBbox} from '@/geo';
import {MapHeaderFrame} from '@/screens/shared/curator/components/MapHeaderFrame';
import {mergePaths} from '@/screens/shared/curator/eventPaths';
import {AdjustmentList} from '@/screens/shared/fileImport/AdjustmentList';
import {UnresolvedRow} from '@/screens/shared/fileImport/UnresolvedRow';
import {useFoundSquares} from '@/screens/shared/fileImport/useFoundSquares';

import {
  type EventContents,
  type EventImportPlan,
  hasCategory,
} from '../importPlan';
import {useImportRows} from '../useImportRows';
import {ImportFooter} from './ImportFooter';
import {ImportNotes} from './ImportNotes';
import {ImportRowItem} from './ImportRowItem';

interface Props {
  event: CuratorEvent;
  currentContents: EventContents;
  fileName: string;
  plan: EventImportPlan;
}

export function ImportPreview({event, currentContents, fileName, plan}: Props) {
  const {t} = useTranslation();
  const {foundSquares, findRow} = useFoundSquares(plan.file);
  const {rows, chooseCategory, hasChoices} = useImportRows(plan, foundSquares);
  const [includesPaths, setIncludesPaths] = useState(true);
  const facilities = useMemo(() => rows.filter(hasCategory), [rows]);
  const paths = useMemo(
    () => (includesPaths ? plan.paths : []),
    [includesPaths, plan.paths],
  );
  const mapPaths = useMemo(() => mergePaths(paths, []), [paths]);
  const excludedRows = rows.filter(row => row.category === null);
  const {places, unresolved, lines} = plan.file;
  const unresolvedRows = unresolved
    .map((place, index) => ({place, index}))
    .filter(({index}) => !foundSquares.has(index));

  const header = (
    <>
      <View className="gap-2 px-gutter pb-2 pt-5">
        <View className="gap-0.5 pb-1">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="detail" tone="muted">
            {t('curator.import.pointCount', {
              count: places.length + unresolved.length,
            })}
            {' · '}
            {t('curator.import.lineCount', {count: lines.length})}
          </Text>
        </View>
        {excludedRows.length > 0 && (
          <Notice
            icon={TriangleAlert}
            variant="warning"
            message={t('curator.import.excluded', {count: excludedRows.length})}
            action={{
              label: t('curator.import.setAll'),
              onPress: () =>
                chooseCategory(t('curator.facilities.category'), excludedRows),
            }}
          />
        )}
        <ImportNotes plan={plan} bbox={event.bbox} />
      </View>
      {/* Here tracks are imported, and notes are not. */}
      <AdjustmentList
        file={{...plan.file, trackCount: 0, shortenedNoteCount: 0}}
        unresolvedCount={unresolvedRows.length}
      />
      {plan.paths.length > 0 && (
        <CheckRow
          role="checkbox"
          isChecked={includesPaths}
          leading={<IconTile icon={PenLine} tone="brand" />}
          title={t('curator.pathCount', {count: plan.paths.length})}
          subtitle={t('curator.import.pathsHint')}
          onPress={() => setIncludesPaths(!includesPaths)}
        />
      )}
    </>
  );

  return (
    <MapHeaderFrame content={{event, facilities, paths: mapPaths}}>
      <FlatList
        data={[...unresolvedRows, ...rows]}
        windowSize={5}
        keyExtractor={(_, index) => String(index)}
        ListHeaderComponent={header}
        renderItem={({item}) =>
          'id' in item ? (
            <ImportRowItem
              row={item}
              isInArea={isInBbox(item, event.bbox)}
              onPress={() => chooseCategory(item.name, [item])}
            />
          ) : (
            <UnresolvedRow
              place={item.place}
              foundSquare={undefined}
              onFind={() => findRow(item.index)}
            />
          )
        }
      />
      <ImportFooter
        eventId={event.id}
        currentContents={currentContents}
        newContents={{facilities, paths}}
        hasUnsavedInput={hasChoices || foundSquares.size > 0}
      />
    </MapHeaderFrame>
  );
}
