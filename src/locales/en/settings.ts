export const settings = {
  title: 'Settings',
  visitorTitle: 'Meet your tutor',
  visitorMessage:
    'Sign in to ask questions and keep your conversations. The tools are free without an account.',
  accountUnavailable: 'Couldn’t load your account.',
  plan: {
    title: 'Plan and credits',
    creditsUnit_one: 'credit',
    creditsUnit_other: 'credits',
    buckets: {
      monthly: '{{count}} monthly',
      invite: '{{count}} from an invite',
      topup: '{{count}} top-up',
    },
    statuses: { active: 'Active', grace: 'Payment problem', expired: 'Expired', none: 'No plan' },
    renews: '{{count}} credits a month. Renews on {{date}}.',
    ends: 'Cancelled. Your plan ends on {{date}}.',
    grace:
      'The store couldn’t take your payment. Update it under Manage subscription to keep the tutor.',
    expired: 'Your plan has ended. Your conversations are still here to read.',
    none: 'The tutor needs a plan. The tools stay free.',
    seePlans: 'See plans',
    topUp: 'Top up',
    change: 'Change plan',
    manage: 'Manage subscription',
    restore: 'Restore purchases',
  },
  tutor: {
    title: 'Tutor',
    voiceReplies: 'Voice replies',
    voiceRepliesHint: 'Hear answers read aloud',
    memory: 'What the tutor knows',
  },
  neck: {
    title: 'Neck',
    leftHanded: 'Left-handed neck',
    noteNames: 'Note names',
    sharps: 'Sharps',
    flats: 'Flats',
  },
  account: {
    title: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Your conversations leave this phone, and come back when you sign in again.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'You’re signed out at once. Your conversations, credits and everything the tutor knows are erased within 30 days. This can’t be undone.',
    deleteConfirm: 'Delete my account',
    deleteBillingWarning:
      'Deleting your account doesn’t cancel your plan. The store keeps billing until you cancel it there.',
    deleted: 'Your account is deleted.',
  },
  about: {
    title: 'About',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    acknowledgements: 'Credits and licences',
  },
} as const;
