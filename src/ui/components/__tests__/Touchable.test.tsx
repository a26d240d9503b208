import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '../Touchable';

let startTime = 0;

/** Taps the control "first", then `label`, and returns the labels of the presses that counted. */
function tapTwice({ label, delayMs, offsetY }) {
  const pressedLabels = [];
  render(
    <>
      {['first', 'second'].map((name) => (
        <Touchable key={name} aria-label={name} onPress={() => pressedLabels.push(name)} />
      ))}
    </>,
  );
  startTime += 10_000;
  fireEvent.press(screen.getByLabelText('first'), {
    nativeEvent: { timestamp: startTime, pageX: 0, pageY: 0 },
  });
  fireEvent.press(screen.getByLabelText(label), {
    nativeEvent: { timestamp: startTime + delayMs, pageX: 0, pageY: offsetY },
  });
  return pressedLabels;
}

it('ignores the second tap of a double tap on another control', () => {
  expect(tapTwice({ label: 'second', delayMs: 150, offsetY: 3 })).toEqual(['first']);
});

it.each([
  ['the same control', { label: 'first', delayMs: 150, offsetY: 3 }],
  ['another control later', { label: 'second', delayMs: 500, offsetY: 3 }],
  ['another control elsewhere', { label: 'second', delayMs: 150, offsetY: 100 }],
])('counts a second tap on %s', (_description, secondTap) => {
  expect(tapTwice(secondTap)).toEqual(['first', secondTap.label]);
});
