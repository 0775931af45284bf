export const square = {
  sheetLabel: 'Square',
  nearStreet: 'Near {{street}}',
  noStreet: 'No street nearby',
  copyAddress: 'Copy address',
  addressCopied: 'Address copied',
  sayIt: 'Say it',
  sayItHint: 'Shows the address in large type, spelt out',
  openInMaps: 'Open in maps',
  ping: 'Ping',
  walkHere: 'Walk here',
  nudge: {
    title: 'Move one square',
    north: 'One square north',
    east: 'One square east',
    south: 'One square south',
    west: 'One square west',
  },
} as const;
