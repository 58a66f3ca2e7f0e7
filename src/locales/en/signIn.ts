export const signIn = {
  emailTitle: 'Sign in to Fretside',
  emailMessage: 'We’ll email you a code. There’s no password, and a new address gets an account.',
  emailLabel: 'Email',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter an email address like you@example.com.',
  inviteLabel: 'Invite code (optional)',
  inviteHint: '6 to 12 letters and digits.',
  sendCode: 'Send code',
  continueWithoutInvite: 'Continue without a code',
  haveCode: 'I already have a code',
  codeTitle: 'Check your email',
  codeMessage:
    'Enter the {{length}}-digit code we sent to {{email}}. It works for {{minutes}} minutes.',
  codeLabel: 'Sign-in code',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'We sent a new code.',
  inviteOutcomes: {
    invalid: 'You’re in, but that invite code had just run out.',
    already_used: 'You’re in. This account has already used an invite code.',
  },
} as const;
