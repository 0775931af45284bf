export const search = {
  section: {
    address: 'Square address',
    suggestion: 'Did you mean',
    guess: 'A guess, if it’s near here',
    coordinates: 'Coordinates',
    mapLink: 'From the link',
    places: 'Your places',
    pings: 'Active pings',
    streets: 'Streets and places',
  },
  area: 'Area {{areaCode}}',
  near: 'Near {{name}}',
  showMore: 'Show {{count, number}} more',
  kind: {
    street: 'Street',
    address: 'Address',
    postcode: 'Postcode',
    place: 'Place',
  },
  /** The OpenStreetMap values that do not read well as they are. */
  category: {
    alcohol: 'Off-licence',
    atm: 'Cash machine',
    doityourself: 'DIY shop',
    it: 'IT company',
    jewelry: 'Jewellery',
    ngo: 'Organisation',
    subway_entrance: 'Metro entrance',
    suburb: 'District',
  },
  problem: {
    addressNamesNoSquare:
      'No square has that address. Check each part with whoever gave it to you.',
    unknownWord:
      'One of those words isn’t used in square addresses. Check the spelling.',
    coordinatesOutOfRange:
      'Those coordinates are out of range. Latitude comes first, up to 90°, then longitude, up to 180°.',
    shortenedMapLink:
      'A shortened link doesn’t say where the place is. Open it, then copy the full link or the coordinates.',
    mapLinkWithoutPosition:
      'That link doesn’t mark a spot. Drop a pin in the other app, then copy its link or coordinates.',
    noNearbyGuess:
      'No square within 800 m of the map centre fits. Move the map nearer, or ask for the missing part.',
    placeNotFound:
      '“{{placeName}}” wasn’t found. Check the spelling, or ask for the area code.',
    placeLookupFailed:
      'No connection to look up “{{placeName}}”. Move the map there, or ask for the area code.',
    tooLong: 'Search takes up to {{maxLength}} characters.',
  },
  keepTyping: 'Keep typing to search streets and places.',
  offline: {
    notice: 'No connection. Streets and places need a signal.',
    message:
      'Streets and places need a signal. Square addresses, coordinates, your places and downloaded events still work.',
  },
  noResults: {
    title: 'Nothing found',
    message:
      'Check the spelling or add the town. A square address is two words and a number.',
  },
  link: {
    map: {title: 'Open this guide', subtitle: 'See its places on the map'},
    invite: {
      title: 'Open this invite',
      subtitle: 'See who sent it before you join',
    },
  },
  recent: {
    title: 'Recent',
    clearAll: 'Clear all',
    clearAllLabel: 'Clear all recent searches',
    cleared: 'Recent searches cleared',
    remove: 'Remove {{name}} from recent searches',
  },
  drill: {
    title: 'Pick a square',
    subtitle: 'Step by step, in four taps',
  },
  tips: {
    title: 'What you can type',
    address: {
      title: 'A square address',
      example:
        '“river lantern 27”, plus the town or area code if it’s far away',
    },
    partial: {
      title: 'One you only half heard',
      example: '“river ? 27” finds the nearby squares that fit',
    },
    street: {
      title: 'A street, place or postcode',
      example: 'House numbers work too',
    },
    places: {
      title: 'One of your places',
      example: 'Any word from its name or note',
    },
    coordinates: {
      title: 'Coordinates or a map link',
      example: '“51.50804, -0.12807”, or paste from another map app',
    },
  },
} as const;
