import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Touchable } from './Touchable';

/** Shows the controls of `before` until the first press, and those of `after` from then on. */
function renderControls(before, after, props = {}) {
  const pressedLabels = [];
  function Controls() {
    const [labels, setLabels] = useState(before);
    const recordPress = (label) => {
      pressedLabels.push(label);
      setLabels(after);
    };
    return labels.map((label) => (
      <Touchable key={label} aria-label={label} {...props} onPress={() => recordPress(label)} />
    ));
  }
  render(<Controls />);
  return pressedLabels;
}

let timeStamp = 0;

function pressAfter(delayMs, name, pageX = 100) {
  timeStamp += delayMs;
  const event = { timeStamp, nativeEvent: { pageX, pageY: 700 } };
  fireEvent.press(screen.getByLabelText(name), event);
}

test.each([
  ['a sheet that opens', ['Add'], ['Add', 'Save']],
  ['a button that replaces the first', ['Add'], ['Save']],
  ['the screen behind a sheet that closes', ['Add', 'Save'], ['Save']],
])('the second tap of a double tap does not reach %s', (_title, before, after) => {
  const pressedLabels = renderControls(before, after);

  pressAfter(1_000, 'Add');
  pressAfter(250, 'Save');

  expect(pressedLabels).toEqual(['Add']);
});

test.each([
  ['after a pause', 500, 100],
  ['at another position', 150, 200],
])('a tap %s reaches a new control', (_title, delayMs, pageX) => {
  const pressedLabels = renderControls(['Add'], ['Save']);

  pressAfter(1_000, 'Add');
  pressAfter(delayMs, 'Save', pageX);

  expect(pressedLabels).toEqual(['Add', 'Save']);
});

test('the second tap of a double tap does not reach a button that has moved to its point', () => {
  const pressedLabels = renderControls(['Move Ana', 'Move Ben'], ['Move Ben', 'Move Ana']);

  pressAfter(1_000, 'Move Ben');
  pressAfter(200, 'Move Ana', 104);

  expect(pressedLabels).toEqual(['Move Ben']);
});

test('the second tap of a double tap does not select another radio button', () => {
  const labels = ['Swiss', 'Series'];
  const pressedLabels = renderControls(labels, labels, { role: 'radio' });

  pressAfter(1_000, 'Series');
  pressAfter(200, 'Swiss', 125);

  expect(pressedLabels).toEqual(['Series']);
});

test.each(['1', '2'])('a quick tap on key %s after key 1 counts', (key) => {
  const pressedLabels = renderControls(['1', '2'], ['1', '2']);

  pressAfter(1_000, '1');
  pressAfter(100, key, 110);

  expect(pressedLabels).toEqual(['1', key]);
});

test('a quick tap counts if the label has changed and the hint has not', () => {
  const pressedLabels = renderControls(['Total 2'], ['Total 3'], { accessibilityHint: 'Adds 1' });

  pressAfter(1_000, 'Total 2');
  pressAfter(100, 'Total 3');

  expect(pressedLabels).toEqual(['Total 2', 'Total 3']);
});
