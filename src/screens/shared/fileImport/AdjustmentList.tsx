import Columns from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Unlink from 'lucide-react-native/icons/unlink';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_PLACE_NAME_LENGTH, MAX_PLACE_NOTE_LENGTH} from '@/api/limits';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {ParsedPlaceFile} from '@/placeFiles';

interface Props {
  file: ParsedPlaceFile;
  unresolvedCount: number;
}

/** Everything in `file` that will not arrive as it was written. */
export function AdjustmentList({file, unresolvedCount}: Props) {
  const {t} = useTranslation();
  const values = {
    nameLimit: MAX_PLACE_NAME_LENGTH,
    noteLimit: MAX_PLACE_NOTE_LENGTH,
    columnNames: file.ignoredColumns.join(', '),
    fileNames: file.skippedFileNames.join(', '),
  };
  const allAdjustments = [
    {key: 'unresolved', icon: MapPinOff, count: unresolvedCount},
    {key: 'shortenedNames', icon: Scissors, count: file.shortenedNameCount},
    {key: 'shortenedNotes', icon: Scissors, count: file.shortenedNoteCount},
    {key: 'tracks', icon: Route, count: file.trackCount},
    {key: 'shapes', icon: Pentagon, count: file.shapeCount},
    {key: 'networkLinks', icon: Unlink, count: file.networkLinkCount},
    {key: 'columns', icon: Columns, count: file.ignoredColumns.length},
    {key: 'files', icon: FileX, count: file.skippedFileNames.length},
  ] as const;
  const adjustments = allAdjustments.filter(({count}) => count > 0);

  if (adjustments.length === 0) {
    return null;
  }
  return (
    <View className="mx-gutter gap-2 rounded-control bg-fill px-4 py-3">
      {adjustments.map(({key, icon, count}) => (
        <View key={key} className="flex-row items-center gap-3">
          <Icon icon={icon} tone="muted" size={16} />
          <Text variant="detail" numberOfLines={4} className="flex-1">
            {t(`files.adjustments.${key}`, {count, ...values})}
          </Text>
        </View>
      ))}
    </View>
  );
}
