import { usePageSize } from '@/hooks/usePageSize';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone or with large text, where the card needs the status area's space. */
export function useIsCompact(): boolean {
  const { height, fontScale } = usePageSize();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
