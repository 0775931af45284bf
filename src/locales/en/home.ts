export const home = {
  map: 'Map. Tap the ground to choose a square.',
  search: 'Search for a street, place or square address',
  searchPlaceholder: 'Street, place or square address',
  guides: 'Guides',
  events: 'Events',
  pickSquare: 'Pick a square',
  placesOfMap: 'Places in {{title}}',
  empty: {
    title: 'Tap the map to choose a square',
    message: 'Say its address, or save it for later.',
  },
} as const;
