import { render, screen } from '@testing-library/react-native';

import { SegmentedControl } from '..';

// The implementation that Android uses, where a segment's test id is its accessibility label.
jest.mock('@react-native-segmented-control/segmented-control', () =>
  jest.requireActual('@react-native-segmented-control/segmented-control/js/SegmentedControl.js'),
);

test('each segment has its label as its test id', () => {
  const options = [
    { value: false, label: 'Sharps' },
    { value: true, label: 'Flats' },
  ];
  render(<SegmentedControl label="Note names" options={options} value onChange={() => {}} />);

  expect(screen.getByTestId('Sharps')).not.toBeSelected();
  expect(screen.getByTestId('Flats')).toBeSelected();
});
