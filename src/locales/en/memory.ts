export const memory = {
  title: 'What the tutor knows',
  intro:
    'The tutor uses these facts to fit its answers to you. Delete any you’d like it to forget.',
  loadFailed: 'Couldn’t load what the tutor knows',
  refreshFailed: 'Couldn’t update this list.',
  offlineHint: 'Showing what’s on this phone.',
  emptyTitle: 'Nothing yet',
  emptyMessage:
    'Tell the tutor about yourself, like “I have small hands” or “I’m learning barre chords”, and it will remember.',
  count: '{{itemCount}} of {{limit}} facts',
  sources: { tutor: 'From a conversation', user: 'Added by you' },
  deleteLabel: 'Delete: {{fact}}',
  full: 'The tutor’s memory is full. Delete a fact to make room for a new one.',
  add: 'Add a fact',
  factLabel: 'What should the tutor know?',
  factPlaceholder: 'I play fingerstyle on a nylon-string',
  clearAll: 'Clear all',
  clearTitle: 'Clear everything the tutor knows?',
  clearMessage: 'The tutor will forget all of these facts. Your conversations stay.',
  clearConfirm: 'Clear all',
} as const;
