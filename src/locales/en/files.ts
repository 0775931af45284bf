export const files = {
  title: 'Import places',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  haveFile: 'I have the file',
  reading: 'Reading {{fileName}}…',
  intro: {
    title: 'Bring your places with you',
    message: 'The file is read on this phone, and every place starts private.',
    sources: 'Where are they now?',
  },
  sources: {
    googleMaps: {
      title: 'Google Maps',
      subtitle: 'Starred places and saved lists',
      step1: 'Open takeout.google.com and choose Deselect all.',
      step2: 'Tick “Maps (your places)” and “Saved”, then create the export.',
      step3:
        'Download the zip and choose it here. Google leaves positions out of lists, so you find those places by name.',
    },
    myMaps: {
      title: 'Google My Maps',
      subtitle: 'Maps that you drew yourself',
      step1: 'Open your map at mymaps.google.com.',
      step2: 'In the menu beside its title, choose Export to KML/KMZ.',
      step3: 'Leave the network link unticked, then choose the download here.',
    },
    organicMaps: {
      title: 'Organic Maps',
      subtitle: 'Bookmark lists',
      step1: 'In Organic Maps, open Bookmarks and Tracks.',
      step2: 'Open a list’s menu and choose Export KMZ or Export GPX.',
      step3: 'Save it to your files, then choose it here.',
    },
    spreadsheet: {
      title: 'A spreadsheet',
      subtitle: 'Excel, Numbers or Google Sheets',
      step1: 'Head the columns Name, Latitude and Longitude. Note is optional.',
      step2:
        'No coordinates? A column of full square addresses or map links works too.',
      step3: 'Save it as CSV UTF-8, then choose it here.',
    },
  },
  preview: {
    mapLabel: 'Map of the places in the file',
    changeFile: 'Change file',
    placeCount_zero: 'No places yet',
    placeCount_one: '{{count}} place',
    placeCount_other: '{{count, number}} places',
    destination: 'Add to',
    places: 'Places',
    skipDuplicates_one: 'Skip {{count}} duplicate',
    skipDuplicates_other: 'Skip {{count, number}} duplicates',
    duplicatesHint: 'Already in your maps, with the same name and square',
    overLimit_one:
      'A map holds {{limit, number}} places, so the last one won’t fit. Import the file again to put it in another map.',
    overLimit_other:
      'A map holds {{limit, number}} places, so the last {{count, number}} won’t fit. Import the file again to put them in another map.',
    mapFull: 'This map already holds {{limit, number}} places. Choose another.',
    import_zero: 'Nothing to import',
    import_one: 'Import {{count}} place',
    import_other: 'Import {{count, number}} places',
    importFirst: 'Import the first {{count, number}}',
  },
  adjustments: {
    unresolved_one: '{{count}} place has no position. Find it below.',
    unresolved_other:
      '{{count, number}} places have no position. Find them below.',
    shortenedNames_one: '{{count}} name shortened to {{nameLimit}} characters',
    shortenedNames_other:
      '{{count, number}} names shortened to {{nameLimit}} characters',
    shortenedNotes_one: '{{count}} note shortened to {{noteLimit}} characters',
    shortenedNotes_other:
      '{{count, number}} notes shortened to {{noteLimit}} characters',
    tracks_one: '{{count}} track skipped',
    tracks_other: '{{count, number}} tracks skipped',
    shapes_one: '{{count}} shape skipped',
    shapes_other: '{{count, number}} shapes skipped',
    networkLinks_one: '{{count}} link to an online map skipped',
    networkLinks_other: '{{count, number}} links to online maps skipped',
    columns_one: '{{count}} column not used: {{columnNames}}',
    columns_other: '{{count, number}} columns not used: {{columnNames}}',
    files_one: '{{count}} file in the zip not read: {{fileNames}}',
    files_other: '{{count, number}} files in the zip not read: {{fileNames}}',
  },
  unresolved: {
    title: 'No position in the file',
    unnamed: 'No name',
    find: 'Find',
    findLabel: 'Find {{name}}',
    change: 'Change',
    changeLabel: 'Change the square of {{name}}',
    noPosition: 'Left out unless you find it',
    invalidPosition: 'Not a valid latitude and longitude',
    conflictingPositions: 'Its square address and coordinates disagree',
  },
  result: {
    title_one: '{{count}} place imported',
    title_other: '{{count, number}} places imported',
    message: 'Saved privately in {{title}}',
    progress: 'Sync progress',
    syncing: '{{syncedCount, number}} of {{count, number}} synced',
    synced: 'Synced to your account',
    canLeave: 'You can leave this screen. Syncing carries on.',
    offline: 'Saved on this phone. Syncing starts when you’re back online.',
    retrying:
      'Saved on this phone. We can’t sync just now, and will keep trying.',
    showOnMap: 'Show on map',
    undo: 'Undo import',
    undone: 'Import undone',
  },
  errorTitle: 'That file can’t be imported',
  errors: {
    fileTooLarge:
      'It’s larger than 10 MB. Split it, or export one list at a time.',
    archiveTooLarge:
      'It’s larger than 10 MB once unzipped. Unzip it and choose one file, or export one list at a time.',
    emptyFile: 'It’s empty. Export or download it again.',
    unsupportedFormat: 'It isn’t a GPX, KML, KMZ, GeoJSON or CSV file.',
    spreadsheetFormat:
      'It’s a spreadsheet workbook. Save it as CSV UTF-8, then choose that file.',
    invalidEncoding:
      'Its text isn’t in UTF-8, so names would come out garbled. Save it again as UTF-8. In Excel, choose CSV UTF-8.',
    invalidArchive:
      'The zip is damaged, incomplete or locked with a password. Export or download it again.',
    invalidXml:
      'It’s damaged or cut short near line {{lineNumber}}. Export or download it again.',
    invalidJson:
      'It isn’t valid JSON, and may be cut short. Export or download it again.',
    invalidQuotes:
      'Row {{rowNumber}} has a quotation mark that is out of place or never closed.',
    missingHeader:
      'No heading says where the places are. It starts with “{{firstLine}}”. Add a row that heads the columns Name, Latitude and Longitude.',
    ambiguousColumns:
      'Both “{{firstColumn}}” and “{{secondColumn}}” could be the position. Remove or rename one of those columns.',
    tooManyCells:
      'Row {{rowNumber}} has more values than there are headings. Put quotation marks around any value that contains the separator, such as "51,508".',
    networkLinkOnly:
      'It only links to an online map. Export it again with the network link unticked.',
    noPlaces: 'There are no places in it.',
    unreadable:
      'It couldn’t be opened. If it’s in cloud storage, download it to this phone first.',
  },
  export: {
    message_one: '{{count}} place, with its note and square address.',
    message_other:
      '{{count, number}} places, with their notes and square addresses.',
    includesPrivate: 'This includes places that only you can see.',
    empty: 'This map has no places to export yet.',
    failed: 'The file couldn’t be made. Check that this phone has free space.',
    formats: {
      gpx: {title: 'GPX', subtitle: 'Organic Maps, OsmAnd and Garmin'},
      kml: {title: 'KML', subtitle: 'Google My Maps and Google Earth'},
      geojson: {title: 'GeoJSON', subtitle: 'uMap, QGIS and web maps'},
      csv: {title: 'CSV', subtitle: 'Excel, Numbers and Google Sheets'},
    },
    account: {
      title: 'Export your data',
      message:
        'One zip with your account details, your maps and every place that you saved, private ones included. Other people’s places are left out.',
      confirm: 'Export as zip',
      staleTitle: 'Export what’s on this phone?',
      staleMessage:
        'We can’t sync just now, so places that you saved on other devices may be missing.',
      staleConfirm: 'Export anyway',
    },
  },
} as const;
