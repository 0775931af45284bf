export const guides = {
  byAuthor: 'By {{name}}',
  directory: {
    title: 'Guides',
    subtitle: 'Exact spots, picked by locals.',
    search: 'Search guides',
    inArea: 'In this area',
    distance: '{{distance}} away',
    moreFailed: 'Some guides didn’t load.',
    empty: {
      title: 'No guides yet',
      message:
        'Know some good spots? Publish one of your maps, and yours will be the first.',
      action: 'Choose a map',
    },
    noMatches: {
      title: 'No guides match',
      message: 'Try fewer words, or the name of the guide’s author.',
      action: 'Show all guides',
    },
  },
  reader: {
    places: 'Places',
    map: 'Map',
    mapLabel: 'Map of {{title}}',
    expandMap: 'Expand the map',
    showAll: 'Show all places',
    list: 'List',
    pickPin: 'Tap a number, or take them in order.',
    start: 'Start at 1',
    position: '{{position, number}} of {{total, number}}',
    previous: 'Previous place',
    next: 'Next place',
    more: 'More',
    showOnMyMap: 'Show on my map',
    share: 'Share guide',
    placeMissing: 'That place is no longer in this guide. Here is the rest.',
    openMap: 'Open the map',
    browse: 'Browse guides',
    revoked: {
      title: 'This link no longer works',
      message:
        'Its owner may have reset the link or unpublished the guide, or part of the link is missing. Ask them for a new one.',
    },
    emptyGuide: 'This guide has no public places at the moment.',
    notGuide:
      'This map has no public places. To see it, ask its owner for an invite.',
    ownEmptyMap:
      'This link shows no places, because none is public. You have this map, so you can open it.',
  },
  save: {
    copy: 'Save a copy',
    placeTitle: 'Save “{{name}}”',
    message_one:
      'It goes in a map of yours with its note, and only you see it.',
    message_other:
      'All {{count, number}} places go in a map of yours with their notes. Only you see them, and they work offline.',
    saved_one: 'Saved to {{title}}',
    saved_other: '{{count, number}} places saved to {{title}}',
    alreadySaved: 'Already in {{title}}',
    show: 'Show',
  },
  report: {
    title: 'Report guide',
    message:
      'A moderator will look at it. Its author isn’t told who reported it.',
    reason: 'Reason',
    reasonRequired: 'Choose a reason.',
    reasons: {
      privacy: 'It exposes private details',
      offensive: 'It is offensive or dangerous',
      spam: 'It is spam or advertising',
      other: 'Something else',
    },
    details: 'Details',
    detailsPlaceholder: 'Which place, and what is wrong?',
    send: 'Send report',
    sent: 'Report sent. Thank you.',
  },
  preview: {
    open: 'Preview',
    title: 'What readers see',
    close: 'Keep editing',
    empty: {
      title: 'No places to show',
      message: 'Readers see only the places that you tick.',
    },
  },
  publish: {
    title: 'New guide',
    editTitle: 'Edit guide',
    stepsLabel: 'Step',
    steps: {places: 'Places', order: 'Order', details: 'Details'},
    next: 'Next',
    submit: 'Publish guide',
    update: 'Update guide',
    placeRequired: 'Tick at least one place',
    offline: 'No connection. Publishing needs a signal.',
    places: {
      title: 'Tick the places to show',
      message: 'Readers see their names and notes. The rest stay private.',
      search: 'Search places',
      selectedCount: '{{selectedCount, number}} of {{total, number}} ticked',
      select: {all: 'Select all', matches: 'Select these'},
      deselect: {all: 'Select none', matches: 'Untick these'},
      noMatches: 'No place has that in its name or note.',
    },
    order: {
      title: 'Put them in your order',
      message: 'Drag a place by its handle, or tap it to move it.',
      singlePlace: 'With one place ticked, there is nothing to move.',
      moveLabel: 'Move {{name}}, number {{position}}',
      toStart: 'Move to the start',
      up: 'Move up',
      down: 'Move down',
      toEnd: 'Move to the end',
      moved: '{{name}} is now number {{position}}',
      empty: {
        title: 'Nothing to put in order',
        message: 'The places that you tick appear here, numbered.',
        action: 'Tick places',
      },
    },
    details: {
      introduction: 'Introduction',
      introductionPlaceholder: 'What makes these spots worth the walk?',
      audience: 'Who can find it',
      unlisted: 'Only people with the link',
      unlistedDescription: 'Hidden from the directory and search engines',
      listed: 'List in the Guides directory',
      listedDescription: 'Anyone can find it, search engines too',
      summary_zero: 'Readers see your name, {{name}}, and no places.',
      summary_one:
        'Readers see your name, {{name}}, and 1 place with its note.',
      summary_other:
        'Readers see your name, {{name}}, and {{count, number}} places with their notes.',
      privateCount_zero: 'Places that you add later start private.',
      privateCount_one: '1 place stays private.',
      privateCount_other: '{{count, number}} places stay private.',
      revokesInvites:
        'Publishing cancels this map’s invites, because a guide has no members.',
      keepsLink:
        'Anyone who already has this map’s link will see the guide too.',
    },
    success: {
      published: 'Your guide is live',
      updated: 'Your guide is up to date',
      listed:
        'It is in the Guides directory, and its link opens in any browser.',
      unlisted: 'Its link opens in any browser, with no app or account.',
      listingBlocked:
        'A moderator has taken this guide out of the directory. Its link still works.',
    },
    blocked: {
      missing: {
        title: 'This map has gone',
        message: 'It was deleted, or you are no longer on it.',
        action: 'Go back',
      },
      notOwner: {
        title: 'Only the owner can publish',
        message:
          'Copy your places to a map of your own, and publish that one instead.',
        action: 'Go back',
      },
      hasMembers: {
        title: 'Other people are on this map',
        message:
          'A guide has one author, so nobody’s places go public by surprise. Copy your places to a new map and publish that, or remove the others first.',
        action: 'See who is on it',
      },
      noPlaces: {
        title: 'Save some places first',
        message:
          'A guide is made from the places on this map. Tap a square on the map, then Save.',
        action: 'Go to the map',
      },
    },
  },
  unpublish: {
    title: 'Unpublish “{{title}}”?',
    message:
      'Its link stops working and it leaves the Guides directory. You keep the map, and all its places become private. Readers keep any copies they saved.',
    confirm: 'Unpublish',
    pending: 'Unpublishing…',
    done: 'Unpublished. Only you can see this map.',
  },
  resetLink: {
    title: 'Reset the link?',
    message:
      'Every link and QR code you have shared for “{{title}}” stops working, and you get a new one.',
    stillListed: 'Anyone can still find the guide in the Guides directory.',
    confirm: 'Reset link',
    pending: 'Resetting the link…',
    done: 'The old link no longer works',
  },
} as const;
