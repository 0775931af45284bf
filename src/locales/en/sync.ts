export const sync = {
  notSynced: 'Not synced',
  retrying: 'Can’t sync just now',
  unsentCount_one: '{{count}} change waiting',
  unsentCount_other: '{{count, number}} changes waiting',
  editsDropped_one: '{{reason}} Your change to “{{name}}” was not saved.',
  editsDropped_other: '{{reason}} {{count, number}} changes were not saved.',
  placesRescued_one:
    '{{reason}} “{{name}}” was saved privately in {{mapTitle}} instead.',
  placesRescued_other:
    '{{reason}} {{count, number}} places were saved privately in {{mapTitle}} instead.',
} as const;
