export const pings = {
  title: 'Pings',
  defaultMessage: 'Meet me here',
  you: 'You',
  senderInMap: '{{name}} in {{title}}',
  markerLabel: '{{name}} · {{minutes}} min',
  minutesLeft: '{{minutes}} min left',
  moreCount_one: '{{count}} more ping',
  moreCount_other: '{{count}} more pings',
  allEnded: 'They have all ended.',
  cancel: 'Cancel ping',
  cancelled: 'Ping cancelled',
  composer: {
    title: 'Ping this square',
    chooseSquare: 'Tap the square to ping',
    privacy: 'Only the square is sent, never where you are.',
    message: 'Message',
    messagePlaceholder: 'Add a message (optional)',
    duration: 'How long it shows',
    minutes: '{{minutes}} min',
    map: 'Send to',
    send_one: 'Ping {{count}} person',
    send_other: 'Ping {{count}} people',
    inviteFirst: 'Invite someone to ping',
  },
  noCrew: {
    title: 'Pings go to your crew',
    message:
      'A ping shows everyone on a shared map one exact square, then disappears. Invite friends to a map first.',
    action: 'Choose a map to share',
  },
  delivery: {
    sending: {
      title: 'Sending your ping',
      message: 'With a weak signal, Squarely keeps trying for two minutes.',
    },
    sent: {
      title: 'Ping sent',
      message: '{{title}} can see it for {{minutes}} minutes.',
    },
    notSent: {
      title: 'Ping not sent',
      message: 'A text message often gets through when data doesn’t.',
    },
    reach:
      'A ping can’t wake Squarely once a phone has put it to sleep. Those people see it when they next open the app.',
    shareAsText: 'Share as text',
    tapForOptions: 'Tap for options',
  },
  notifications: {
    title: '{{name}} pinged {{title}}',
    setting: 'Ping notifications',
    offerTitle: 'Know when your crew pings',
    offerMessage:
      'Squarely can show a notification for each ping while it is running. It sends nothing else.',
    turnOn: 'Turn on notifications',
    turnedOn: 'Ping notifications are on',
  },
} as const;
