export const paywall = {
  headline: 'Ask anything.\nKeep playing.',
  benefits: {
    voice: 'Talk while your hands stay on the strings',
    diagrams: 'Real chord shapes, never made-up frets',
    memory: 'A tutor that remembers how you play',
  },
  planCredits: '{{count}} credits a month',
  periods: { month: 'a month' },
  planLabel: '{{name}}, {{credits}}, {{price}} {{period}}',
  currentPlan: '{{name}} · your plan',
  creditExpiry: 'Unused monthly credits expire at renewal.',
  planPrice: '{{price}} {{period}}',
  waitingCredits_one: 'Your {{count}} credit is waiting. You can use it once you have a plan.',
  waitingCredits_other:
    'Your {{count}} credits are waiting. You can use them once you have a plan.',
  subscribe: 'Subscribe',
  switchPlan: 'Switch plan',
  aiNotice: 'Your questions and recordings go to an AI provider.',
  renewalTerms: 'Renews monthly until cancelled. The tools stay free.',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  pastConversations: 'Past conversations',
  plansUnavailable: 'Couldn’t load the plans',
  purchasePending:
    'The store is waiting for your payment. Your credits arrive as soon as it goes through.',
  purchaseUnconfirmed:
    'The store took your order, but we couldn’t confirm it yet. We’ll keep trying, and you won’t pay twice.',
  switchScheduled: 'Your plan changes at the next renewal.',
  restored: 'Your plan is restored.',
  nothingToRestore: 'The store has no active plan to restore.',
} as const;
