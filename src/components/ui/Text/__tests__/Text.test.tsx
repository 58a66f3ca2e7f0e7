import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from '..';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test('text above its maximum scale has its size and its line height capped alike', () => {
  setFontScale(2);
  render(<Text maxFontSizeMultiplier={1.5}>Am7</Text>);

  expect(screen.getByText('Am7')).toHaveStyle({ fontSize: 24, lineHeight: 34.5 });
  expect(screen.getByText('Am7')).toHaveProp('allowFontScaling', false);
});

test('text below its maximum scale is scaled by the system', () => {
  setFontScale(1.2);
  render(<Text maxFontSizeMultiplier={1.5}>Am7</Text>);

  expect(screen.getByText('Am7')).toHaveStyle({ fontSize: 16, lineHeight: 23 });
  expect(screen.getByText('Am7')).toHaveProp('allowFontScaling', true);
});
