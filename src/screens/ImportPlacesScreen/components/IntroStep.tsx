import FileDown from 'lucide-react-native/icons/file-down';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Star from 'lucide-react-native/icons/star';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {NavigationRow} from '@/components/NavigationRow';
import {SectionHeading} from '@/components/SectionHeading';
import {Tag} from '@/components/Tag';
import {useShowSheet} from '@/modals/useShowSheet';

import {ImportFrame} from './ImportFrame';
import {type ImportSource, SourceInstructions} from './SourceInstructions';

const FORMAT_NAMES = ['GPX', 'KML', 'KMZ', 'GeoJSON', 'CSV'];
const SOURCES = [
  {source: 'googleMaps', icon: Star},
  {source: 'myMaps', icon: MapPinned},
  {source: 'organicMaps', icon: Leaf},
  {source: 'spreadsheet', icon: Table},
] as const;

export function IntroStep({onPickFile}: {onPickFile: () => void}) {
  const {t} = useTranslation();
  const showSheet = useShowSheet();

  async function showInstructions(source: ImportSource) {
    const hasFile = await showSheet<boolean>(
      t(`files.sources.${source}.title`),
      close => (
        <SourceInstructions source={source} onPickFile={() => close(true)} />
      ),
    );
    if (hasFile) {
      onPickFile();
    }
  }

  return (
    <ImportFrame
      footer={<Button label={t('files.chooseFile')} onPress={onPickFile} />}>
      <EmptyState
        icon={FileDown}
        title={t('files.intro.title')}
        message={t('files.intro.message')}>
        <View className="-mx-4 mt-2 flex-row flex-wrap justify-center gap-1.5">
          {FORMAT_NAMES.map(name => (
            <Tag key={name} label={name} variant="tinted" />
          ))}
        </View>
      </EmptyState>
      <SectionHeading title={t('files.intro.sources')} />
      {SOURCES.map(({source, icon}) => (
        <NavigationRow
          key={source}
          icon={icon}
          title={t(`files.sources.${source}.title`)}
          subtitle={t(`files.sources.${source}.subtitle`)}
          onPress={() => showInstructions(source)}
        />
      ))}
    </ImportFrame>
  );
}
