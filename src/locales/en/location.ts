export const location = {
  centerOnMe: 'Centre on me',
  denied: {
    title: 'Squarely can’t see where you are',
    message:
      'Your position is only used to centre the map. It is never stored or sent, and everything else works without it.',
    action: 'Allow location',
  },
  blocked: {
    title: 'Location is off for Squarely',
    message:
      'Turn it on in your phone’s settings to centre the map on you. Your position is never stored or sent, and everything else works without it.',
    action: 'Open settings',
  },
  noFix: {
    title: 'We couldn’t find you',
    message:
      'Check that location is switched on, and try again away from tall buildings or roofs.',
    action: 'Try again',
  },
} as const;
