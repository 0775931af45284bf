import {rawTimeZones} from '@vvo/tzdb';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import {getTimeZoneCity} from '@/screens/shared/curator/wallClock';

interface TimeZoneOption {
  /** The IANA name. */
  id: string;
  city: string;
  description: string;
  searchTexts: string[];
}

function buildOption(timeZone: string): TimeZoneOption {
  const city = getTimeZoneCity(timeZone);
  const record =
    rawTimeZones.find(({name}) => name === timeZone) ??
    rawTimeZones.find(({group}) => group.includes(timeZone));
  if (!record) {
    return {id: timeZone, city, description: '', searchTexts: [timeZone]};
  }
  const {
    countryName,
    alternativeName,
    mainCities,
    group,
    abbreviation,
    dstAbbreviation = '',
  } = record;
  const description = `${countryName} · ${alternativeName}`;
  return {
    id: timeZone,
    city,
    description,
    searchTexts: [
      city,
      description,
      abbreviation,
      dstAbbreviation,
      ...mainCities,
      ...group,
    ],
  };
}

/** Every time zone by city, after `leadingTimeZones`. */
export function listTimeZoneOptions(
  leadingTimeZones: string[],
): TimeZoneOption[] {
  const timeZones = ['UTC', ...rawTimeZones.map(({name}) => name)];
  return union(leadingTimeZones, sortBy(timeZones, getTimeZoneCity)).map(
    buildOption,
  );
}
