export const settings = {
  title: 'Settings',
  yourName: 'Your name',
  editName: 'Edit your name',
  yourData: 'Your data',
  maps: 'Your maps',
  curate: 'Curate events',
  export: 'Export all your data',
  about: 'About',
  privacy: 'What Squarely stores',
  credits: 'Credits',
  account: 'Account',
  deleteAccount: 'Delete account',
  signOut: {
    action: 'Sign out',
    scope: 'On this phone only',
    title: 'Sign out on this phone?',
    message:
      'Your maps are removed from this phone and stay in your account. Your other devices stay signed in.',
    unsentTitle_one: '{{count}} change hasn’t synced',
    unsentTitle_other: '{{count, number}} changes haven’t synced',
    unsentMessage_one:
      'It is only on this phone, so signing out now loses it. Connect first to keep it.',
    unsentMessage_other:
      'They are only on this phone, so signing out now loses them. Connect first to keep them.',
    unsentConfirm: 'Sign out anyway',
  },
} as const;
