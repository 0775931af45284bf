export const signIn = {
  tagline: 'Meet on the exact spot.',
  introduction:
    'Every 3 m square has an address you can say out loud. No ads, no tracking.',
  heroMap: 'A map with one square highlighted',
  sessionExpired:
    'Please sign in again. Unsynced changes are safe on this phone.',
  email: 'Email address',
  invalidEmail: 'Enter an email address, like name@example.com.',
  requestCode: 'Email me a code',
  continueWith: 'Continue with {{name}}',
  code: {
    title: 'Check your email',
    sentTo: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    label: 'Sign-in code',
    submit: 'Sign in',
    paste: 'Paste code',
    nothingToPaste: 'Copy the 6-digit code from the email first.',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'New code sent',
  },
  name: {
    title: 'What should we call you?',
    explanation:
      'Your crew and the readers of your guides see this name. Nobody sees your email address.',
    label: 'Display name',
    required: 'Enter a name.',
    submit: 'Continue',
  },
} as const;
