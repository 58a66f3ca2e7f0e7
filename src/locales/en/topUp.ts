export const topUp = {
  title: 'Top up credits',
  reasons: {
    requested: 'You have {{credits}}.',
    text: 'You’re out of credits. Top up and your question is ready to send.',
    voice: 'A spoken question uses {{cost}} credits, and you have {{balance}}.',
  },
  packQuestions: '{{typed}} typed or {{spoken}} spoken',
  buyLabel: 'Buy {{credits}} for {{price}}',
  terms: 'Top-up credits never expire, and are used after your monthly ones.',
  nextGrant: 'Your next {{count}} monthly credits arrive on {{date}}.',
  packsUnavailable: 'Couldn’t load the packs',
  added: '{{credits}} added.',
} as const;
