/** Every Firestore path. Pass one to `firestore.doc` or `firestore.collection`. */
export const paths = {
  user: (uid: string) => `users/${uid}`,
  conversations: (uid: string) => `users/${uid}/conversations`,
  conversation: (uid: string, conversationId: string) =>
    `users/${uid}/conversations/${conversationId}`,
  messages: (uid: string, conversationId: string) =>
    `users/${uid}/conversations/${conversationId}/messages`,
  memoryItems: (uid: string) => `users/${uid}/memoryItems`,
  creditLedger: (uid: string) => `users/${uid}/creditLedger`,
  creditBalance: (uid: string) => `creditBalances/${uid}`,
  entitlement: (uid: string) => `entitlements/${uid}`,

  // Server only. The account purge erases everything below `users/{uid}`.
  memoryState: (uid: string) => `users/${uid}/serverState/memory`,
  reports: (uid: string) => `users/${uid}/reports`,
  turns: (uid: string) => `users/${uid}/turns`,
  emailIndex: 'emailIndex',
  loginCodes: 'loginCodes',
  inviteCodes: 'inviteCodes',
  purchases: 'purchases',
  storeTransactions: 'storeTransactions',
  rateLimits: 'rateLimits',
  deletionRequests: 'deletionRequests',
};

/** The uid in a path below `users/{uid}`. */
export function getOwnerUid(path: string): string {
  const [collectionId, uid] = path.split('/');
  if (collectionId !== 'users' || !uid) throw new RangeError(`Path ${path} is not below a user`);
  return uid;
}
