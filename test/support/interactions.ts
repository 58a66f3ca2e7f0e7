import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const CONTROL_ROLE = /^(button|tab|radio|link|checkbox)$/;

/** Waits for an enabled control with this label, and presses it. The topmost match wins. */
export async function pressControl(label) {
  const control = await waitFor(() => {
    // A failing `getAllBy` query would format the whole element tree at each attempt.
    const match = screen
      .queryAllByLabelText(label)
      .findLast(({ props }) => CONTROL_ROLE.test(props.role ?? props.accessibilityRole));
    if (!match) throw new Error(`No control has the label ${label}`);
    expect(match).toBeEnabled();
    return match;
  });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** iOS draws its segments natively, so they have no elements of their own. */
export async function selectSegment(segmentLabel) {
  const [nativeControl] = screen.root.findAll(
    ({ type, props }) => type === 'RNCSegmentedControl' && props.values.includes(segmentLabel),
  );
  await act(async () => {
    if (!nativeControl) return fireEvent.press(screen.getByLabelText(segmentLabel));
    const selectedSegmentIndex = nativeControl.props.values.indexOf(segmentLabel);
    fireEvent(nativeControl, 'change', { nativeEvent: { selectedSegmentIndex } });
  });
}
