export const account = {
  delete: {
    introduction: 'This is immediate and can’t be undone.',
    export: {
      title: 'Export your data first',
      message: 'Keep a copy of your places',
    },
    ownedMaps: 'Shared maps you own',
    outcome: {
      undecided: 'Choose: hand over or delete',
      transfer: '{{name}} becomes the owner',
      delete: 'Will be deleted',
      noMembers: 'Will be deleted: only you are on it',
    },
    chooser: {
      title: 'What happens to “{{title}}”?',
      message:
        'Either way, the others keep their places and yours are deleted.',
      transfer: 'Hand over to {{name}}',
      delete: 'Delete the map',
    },
    consequences: 'What happens',
    ownData: {
      title_zero: 'Your account is deleted',
      title_one: 'Your {{count, number}} place is deleted',
      title_other: 'Your {{count, number}} places are deleted',
      message:
        'Your maps, guides and pings go too, with anything you added to shared maps. Guide links stop working.',
    },
    others: {
      title: 'Everyone else keeps their places',
      message:
        'If you delete a shared map, each person gets theirs back in a private map.',
    },
    devices: {
      title: 'Every device is signed out',
      message: 'Your name and email address are erased.',
    },
    offline: 'No connection. Deleting your account needs a signal.',
    action: 'Delete my account',
    final: {
      title: 'Delete your account for good?',
      message: 'The account {{email}} and its places can’t be brought back.',
      transferred_one: '{{count}} shared map gets a new owner.',
      transferred_other: '{{count}} shared maps get new owners.',
      deleted_one: '{{count}} shared map is deleted.',
      deleted_other: '{{count}} shared maps are deleted.',
      confirm: 'Delete for good',
      cancel: 'Keep my account',
    },
    staleTransfer:
      'One of your shared maps has changed, so nothing was deleted. Check your choices, then try again.',
    done: 'Your account has been deleted',
  },
  privacy: {
    introduction: 'The places you save, and never where you are.',
    sections: {
      never: 'What it never does',
      server: 'Stored on the server',
      transient: 'Sent, but not kept',
      audience: 'What other people see',
      device: 'Stored on this phone',
    },
    topics: {
      tracking: {
        title: 'No location tracking',
        message:
          'Your position is read once, when you ask to centre the map or walk somewhere. It is never stored or sent.',
      },
      advertising: {
        title: 'No ads or analytics',
        message:
          'The app has no advertising, analytics or crash reporting, and nothing is sold.',
      },
      sharing: {
        title: 'No sharing by default',
        message: 'Every place is private until you choose to share it.',
      },
      account: {
        title: 'Your account',
        message:
          'Your email address, your display name and when you joined. If you sign in through another service, its ID for you.',
      },
      places: {
        title: 'Your maps and places',
        message:
          'Names, notes, squares, members and invites, so they reach your other devices. They aren’t end-to-end encrypted, so whoever runs the server could read them.',
      },
      pings: {
        title: 'Your pings',
        message:
          'The square you picked and your message, until 24 hours after the ping expires.',
      },
      sessions: {
        title: 'Your sign-ins',
        message:
          'A session and a notification token for each signed-in device, and whether it is iOS or Android. Sign-in codes are erased after a day.',
      },
      reports: {
        title: 'Guides you report',
        message: 'Your reason and comment. The guide’s author never sees them.',
      },
      search: {
        title: 'Searches and squares you tap',
        message:
          'Search and Guides send your words and the 10 km region on screen. A square you choose is sent to find its street.',
      },
      tiles: {
        title: 'The part of the map you view',
        message:
          'The map’s provider gets no sign-in with it. Squarely’s log holds no searches, positions, links or IP addresses.',
      },
      crew: {
        title: 'People on a shared map',
        message:
          'Your display name, your pings, and the places you set to Crew, with their notes. Never your email address.',
      },
      readers: {
        title: 'Anyone with a link',
        message:
          'A guide shows your display name and its public places, with their notes. An invite shows your display name and the map’s name and size.',
      },
      cache: {
        title: 'Your maps and recent searches',
        message:
          'They work with no signal and stay out of phone backups. Signing out removes them.',
      },
      packs: {
        title: 'Downloaded events',
        message:
          'They hold nothing about you, and stay until you remove them. Walking routes are worked out on the phone.',
      },
    },
  },
  credits: {
    introduction: 'Squarely is built on work that others share freely.',
    openFailed: 'No browser could open {{url}}',
    openStreetMap:
      'Search, street names and walking paths use data from OpenStreetMap contributors, under the Open Database Licence.',
    sections: {
      mapData: 'Map data',
      words: 'The words in addresses',
      design: 'Fonts and icons',
      software: 'Map drawing',
    },
    sources: {
      scowl: {
        name: 'SCOWL',
        description: 'Words and spellings. © 2000–2016 Kevin Atkinson.',
      },
      cmudict: {
        name: 'CMU Pronouncing Dictionary',
        description: 'How words sound. Carnegie Mellon University.',
      },
      wordnet: {
        name: 'WordNet 3.1',
        description: 'Base forms. © 2011 Princeton University.',
      },
      subtlex: {
        name: 'SUBTLEXus',
        description: 'How often words are spoken.',
      },
      pretendard: {
        name: 'Pretendard',
        description: 'The app’s text. © Kil Hyung-jin, SIL Open Font Licence.',
      },
      inter: {
        name: 'Inter',
        description:
          'Map labels. © The Inter Project Authors, SIL Open Font Licence.',
      },
      lucide: {
        name: 'Lucide',
        description: 'Icons. © Lucide Icons and Contributors, ISC licence.',
      },
      maki: {name: 'Maki', description: 'Map symbols. Mapbox, CC0.'},
      maplibre: {
        name: 'MapLibre',
        description: '© MapLibre contributors, BSD licence.',
      },
    },
  },
} as const;
