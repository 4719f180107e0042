import { act, renderHook } from '@testing-library/react-native';
import { usePages } from './usePages';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows each page of each list in turn, and starts again', () => {
  const { result } = renderHook(() => usePages([[...'abc'], [...'de']], 50));
  act(() => result.current.onLayout({ nativeEvent: { layout: { height: 120 } } }));

  const pageTexts = Array.from({ length: 4 }, () => {
    const { items, rangeText } = result.current.page;
    act(() => jest.advanceTimersByTime(8_000));
    return `${items.join('')} ${rangeText}`.trim();
  });

  expect(pageTexts).toEqual(['ab 1 to 2 of 3', 'c 3 to 3 of 3', 'de', 'ab 1 to 2 of 3']);
});
