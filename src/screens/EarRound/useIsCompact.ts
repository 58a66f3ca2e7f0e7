import { usePageSize } from '@/hooks/usePageSize';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the page needs the smaller layout to show a question and its choices together. */
export function useIsCompact(): boolean {
  const { height, fontScale } = usePageSize();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
