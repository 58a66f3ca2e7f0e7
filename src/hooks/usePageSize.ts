import { createContext, use } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

export const PageSizeContext = createContext<ScaledSize>(Dimensions.get('window'));

/** Returns the window's dimensions, without the rotation of a fullscreen diagram above the page. */
export function usePageSize(): ScaledSize {
  return use(PageSizeContext);
}
