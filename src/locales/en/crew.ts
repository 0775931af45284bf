export const crew = {
  ownPlaces_zero: 'You have no places on this map.',
  ownPlaces_one:
    'Your {{count, number}} place moves to a private map with the same name.',
  ownPlaces_other:
    'Your {{count, number}} places move to a private map with the same name.',
  occupancy: '{{count}} of {{maxCount}} people',
  makeShared: {
    title: 'Share “{{title}}” with friends?',
    message_zero:
      'It becomes a shared map, where everyone adds their own places. Yours stay private until you show them to the crew.',
    message_one:
      'It becomes a shared map, where everyone adds their own places. Your {{count, number}} place stays private until you show it to the crew.',
    message_other:
      'It becomes a shared map, where everyone adds their own places. Your {{count, number}} places stay private until you show them to the crew.',
    confirm: 'Make it a shared map',
  },
  leave: {
    title: 'Leave “{{title}}”?',
    consequence:
      'You and the crew stop seeing each other’s places and pings. To come back, you need an invite.',
    confirm: 'Leave map',
    pending: 'Leaving the map…',
    done_zero: 'You left “{{title}}”',
    done_one:
      'You left. Your {{count, number}} place is in your private map “{{title}}”.',
    done_other:
      'You left. Your {{count, number}} places are in your private map “{{title}}”.',
  },
  delete: {
    title: 'Delete “{{title}}”?',
    consequence_zero: 'Its invites stop working. This can’t be undone.',
    consequence_one:
      'The other person keeps their places in a private map of their own. This can’t be undone.',
    consequence_other:
      'The other {{count}} people keep their places in private maps of their own. This can’t be undone.',
    confirm: 'Delete map',
    pending: 'Deleting the map…',
    done_zero: '“{{title}}” deleted',
    done_one:
      'Shared map deleted. Your {{count, number}} place is in your private map “{{title}}”.',
    done_other:
      'Shared map deleted. Your {{count, number}} places are in your private map “{{title}}”.',
  },
  invite: {
    title: 'Invite friends',
    validity: 'Anyone with this code or link can join until {{time}}.',
    shareText: 'Join my map “{{title}}” on Squarely:',
    expiresIn: {
      day_one: 'Expires in {{count}} day',
      day_other: 'Expires in {{count}} days',
      hour_one: 'Expires in {{count}} hour',
      hour_other: 'Expires in {{count}} hours',
      minute_one: 'Expires in {{count}} minute',
      minute_other: 'Expires in {{count}} minutes',
    },
    expiryFormat: 'dddd D MMMM [at] HH:mm',
    newLink: 'Make a new link',
    offline: 'No connection. You can still show or send this link.',
    revoke: {
      action: 'Cancel this invite',
      title: 'Cancel this invite?',
      message:
        'Every invite link and code for this map stops working. People who have joined stay on it.',
      confirm: 'Cancel invite',
      cancel: 'Keep invite',
    },
    none: {
      title: 'No open invite',
      message:
        'Earlier links no longer work. A new one lets friends join for 7 days.',
    },
    full: {
      title: 'This map is full',
      message:
        'A shared map holds up to 50 people. You can invite again once someone leaves or is removed.',
      action: 'See people',
    },
  },
  members: {
    title: 'People',
    you: 'You',
    others: 'Members',
    joinedFormat: 'D MMM YYYY',
    summary_zero: 'Joined {{date}}',
    summary_one: '{{count, number}} place · Joined {{date}}',
    summary_other: '{{count, number}} places · Joined {{date}}',
    alone: {
      title: 'Just you so far',
      message: 'Invite friends to add their places and ping where to meet.',
    },
    full: 'This map is full. Remove someone to invite another person.',
    ownerInvites: 'Only the owner can invite or remove people.',
    offline: 'No connection. This list may be out of date.',
    remove: {
      label: 'Remove {{name}}',
      title: 'Remove {{name}}?',
      message:
        'Their places go with them, into a private map of their own. Open invites to this map stop working, so they can’t rejoin with an old link.',
      confirm: 'Remove from map',
      done: '{{name}} was removed',
    },
  },
  join: {
    invitedBy: '{{name}} invited you to',
    confirm: 'Join map',
    nameHint: 'The name the crew will see',
    done: 'You joined {{title}}',
    terms: {
      private: {
        title: 'Your places start private',
        message: 'You choose which ones the crew sees.',
      },
      pings: {
        title: 'Ping where to meet',
        message: 'One square you pick. Nobody is tracked.',
      },
      leave: {
        title: 'Leave whenever you like',
        message: 'Your places go with you.',
      },
    },
    mapLimit: 'You have 200 maps, the limit. Delete or leave one to join.',
    manageMaps: 'Go to your maps',
    expired: {
      title: 'This invite has expired',
      message: 'An invite lasts 7 days. Ask {{name}} for a new one.',
    },
    revoked: {
      title: 'This invite was cancelled',
      message: 'Its link no longer works. Ask {{name}} for a new one.',
    },
    full: {
      title: 'This map is full',
      message:
        '“{{title}}” has reached the limit of 50 people. Ask {{name}} to make room, then try again.',
    },
    joined: {
      title: 'You’re already on this map',
      message: '“{{title}}” is one of your maps.',
    },
    unknown: {
      title: 'We can’t find this invite',
      message:
        'The link may be incomplete, or its map may have been deleted. Ask for a new one.',
    },
  },
} as const;
