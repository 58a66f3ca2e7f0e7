import type { ReactNode } from 'react';

import { AccountScopeContext } from '@/stores/scopeContext';
import { useSessionStore } from '@/stores/sessionStore';

interface AccountGateProps {
  /** What a visitor sees. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Renders its children only while signed in, with that account's stores. */
export function AccountGate({ fallback, children }: AccountGateProps) {
  const account = useSessionStore((state) => state.account);
  if (!account) return fallback;
  return (
    <AccountScopeContext key={account.userId} value={account}>
      {children}
    </AccountScopeContext>
  );
}
