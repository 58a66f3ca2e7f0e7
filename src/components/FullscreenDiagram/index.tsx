import type { ReactNode } from 'react';

export function FullscreenDiagramHost({ children }: { children: ReactNode }) {
  return children;
}
