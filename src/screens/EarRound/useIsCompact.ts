import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the window needs the smaller layout to show a question and its choices together. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
