import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useMap} from '@/hooks/useLocalStore';
import {useMapForm} from '@/modals/maps/useMapForm';
import {useDiscardGuard} from '@/modals/useDiscardGuard';
import {
  getTitleFromFileName,
  type ImportedPlace,
  type ParsedPlaceFile,
} from '@/placeFiles';
import {AdjustmentList} from '@/screens/shared/fileImport/AdjustmentList';
import type {FoundSquares} from '@/screens/shared/fileImport/useFoundSquares';

import type {ImportTarget} from '../useImport';
import {useImportPlan} from '../useImportPlan';
import {FileSummary} from './FileSummary';
import {ImportFrame} from './ImportFrame';
import {PlanNotices} from './PlanNotices';
import {PreviewList} from './PreviewList';
import {TargetMapField} from './TargetMapField';

interface Props {
  fileName: string;
  file: ParsedPlaceFile;
  initialMapId: string | undefined;
  foundSquares: FoundSquares;
  onFindRow: (index: number) => void;
  onPickFile: () => void;
  onImport: (places: ImportedPlace[], target: ImportTarget) => void;
}

export function PreviewStep({
  fileName,
  file,
  initialMapId,
  foundSquares,
  onFindRow,
  onPickFile,
  onImport,
}: Props) {
  const {t} = useTranslation();
  const [mapId, setMapId] = useState(initialMapId);
  const map = useMap(mapId);
  const plan = useImportPlan(file, foundSquares, map);
  const {control, formState, getValues, handleSubmit} = useMapForm({
    title: getTitleFromFileName(fileName),
  });
  useDiscardGuard(formState.isDirty || foundSquares.size > 0);

  const color = map?.colour ?? getValues('colour');
  const count = plan.places.length;
  const isPartial = count > 0 && plan.overflowCount > 0;
  const submitImport = map
    ? () => onImport(plan.places, {id: map.id})
    : handleSubmit(draft => onImport(plan.places, draft));

  return (
    <ImportFrame
      isScrollable={false}
      footer={
        <Button
          label={t(
            isPartial ? 'files.preview.importFirst' : 'files.preview.import',
            {count},
          )}
          isDisabled={count === 0}
          isLoading={formState.isSubmitting}
          onPress={submitImport}
        />
      }>
      <PreviewList
        places={plan.places}
        unresolved={file.unresolved}
        foundSquares={foundSquares}
        color={color}
        onFindRow={onFindRow}
        header={
          <View className="gap-4 pb-1">
            <FileSummary
              fileName={fileName}
              plan={plan}
              color={color}
              onPickFile={onPickFile}
            />
            <AdjustmentList
              file={file}
              unresolvedCount={file.unresolved.length - foundSquares.size}
            />
            <PlanNotices plan={plan} />
            <TargetMapField
              mapId={map?.id}
              control={control}
              onChange={setMapId}
            />
          </View>
        }
      />
    </ImportFrame>
  );
}
