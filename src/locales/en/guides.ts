export const guides = {
  unpublish: {
    title: 'Unpublish “{{title}}”?',
    message:
      'Its link stops working and it leaves the Guides directory. You keep the map, and all its places become private. Readers keep any copies they saved.',
    confirm: 'Unpublish',
    done: 'Unpublished. Only you can see this map.',
  },
  resetLink: {
    title: 'Reset the link?',
    message:
      'Every link and QR code you have shared for “{{title}}” stops working, and you get a new one.',
    stillListed: 'Anyone can still find the guide in the Guides directory.',
    confirm: 'Reset link',
    done: 'The old link no longer works',
  },
} as const;
