import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';

import { ErrorBoundary } from '..';

function renderFailingContent() {
  const content = { isFailing: true };
  function Content() {
    if (content.isFailing) throw new Error('Content failed to render');
    return <Text>Content</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return content;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a render error shows the fallback', () => {
  renderFailingContent();
  expect(screen.getByText('A string snapped')).toBeOnTheScreen();
});

test('Try again renders the content again', () => {
  const content = renderFailingContent();
  content.isFailing = false;

  fireEvent.press(screen.getByLabelText('Try again'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
