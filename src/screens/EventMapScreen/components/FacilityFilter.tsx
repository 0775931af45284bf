import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';

import type {FacilityCategory} from '@/api/events';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {FACILITY_ICONS} from '@/components/event/facilityIcons';
import {FACILITY_CATEGORIES, type PackManifest} from '@/packs';

import {UpdateChip} from './UpdateChip';

interface Props {
  manifest: PackManifest;
  /** With none selected, every facility is shown. */
  categories: FacilityCategory[];
  onChange: (categories: FacilityCategory[]) => void;
}

export function FacilityFilter({manifest, categories, onChange}: Props) {
  const {t} = useTranslation();
  const offeredCategories = FACILITY_CATEGORIES.filter(
    category =>
      categories.includes(category) ||
      manifest.facilities.some(facility => facility.category === category),
  );
  return (
    <ChipRow>
      <UpdateChip eventId={manifest.event.id} />
      {offeredCategories.map(category => (
        <Chip
          key={category}
          isFloating
          role="checkbox"
          icon={FACILITY_ICONS[category]}
          label={t(`events.categoryPlural.${category}`)}
          isSelected={categories.includes(category)}
          onPress={() => onChange(xor(categories, [category]))}
        />
      ))}
    </ChipRow>
  );
}
