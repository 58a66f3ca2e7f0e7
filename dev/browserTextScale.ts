import { Dimensions, type TextProps } from 'react-native';

const RENDER_DELAY_MS = 300;

interface Fiber {
  return: Fiber | null;
  alternate: Fiber | null;
  type: unknown;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props, so they are read from the components above `element`. */
function getMaxScale(element: Element): number {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    // Either of a component's two fibers may hold its current props.
    const alternateProps = fiber.alternate?.memoizedProps;
    if (allowFontScaling === false || alternateProps?.allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function listTextElements(): HTMLElement[] {
  return [...document.body.querySelectorAll('*')].filter(
    (element): element is HTMLElement =>
      element instanceof HTMLElement &&
      (element.matches('input, textarea') ||
        [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE)),
  );
}

/**
 * Returns a function that imitates a phone's text size setting, which a browser lacks, for the text
 * that is on the page. Call this before the first render.
 */
export function createTextScaler(): (scale: number) => Promise<void> {
  let fontScale = 1;
  let animations: Animation[] = [];
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  return async function setTextScale(scale) {
    // An animation overrides a style without editing the attribute that React owns.
    for (const animation of animations) animation.cancel();
    fontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));

    const scaledStyles = (scale === 1 ? [] : listTextElements()).map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxScale(element));
      const scaleLength = (length: string) =>
        length.endsWith('px') ? `${parseFloat(length) * factor}px` : length;
      return {
        element,
        style: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
      };
    });
    animations = scaledStyles.map(({ element, style }) =>
      element.animate(style, { fill: 'forwards' }),
    );
  };
}
