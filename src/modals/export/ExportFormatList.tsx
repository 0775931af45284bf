import Braces from 'lucide-react-native/icons/braces';
import Earth from 'lucide-react-native/icons/earth';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';

import {isHiddenFromOthers} from '@/api/places';
import type {Place, PlaceMap} from '@/api/types';
import {NavigationRow} from '@/components/NavigationRow';
import {Notice} from '@/components/Notice';
import {EXPORT_FORMATS, type ExportFormat} from '@/placeFiles';

import {SheetHeading} from '../SheetHeading';

const FORMAT_ICONS = {gpx: Navigation, kml: Earth, geojson: Braces, csv: Table};

interface Props {
  map: PlaceMap;
  places: Place[];
  onSelect: (format: ExportFormat) => void;
}

export function ExportFormatList({map, places, onSelect}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <SheetHeading
        title={t('maps.actions.export')}
        message={t('files.export.message', {count: places.length})}
      />
      {places.some(place => isHiddenFromOthers(place, map.kind)) && (
        <Notice
          icon={Lock}
          variant="warning"
          message={t('files.export.includesPrivate')}
          className="mx-gutter mb-2"
        />
      )}
      {EXPORT_FORMATS.map(format => (
        <NavigationRow
          key={format}
          icon={FORMAT_ICONS[format]}
          title={t(`files.export.formats.${format}.title`)}
          subtitle={t(`files.export.formats.${format}.subtitle`)}
          onPress={() => onSelect(format)}
        />
      ))}
    </>
  );
}
