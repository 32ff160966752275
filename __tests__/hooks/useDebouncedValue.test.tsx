import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from '../../src/hooks/useDebouncedValue';

it.each([
  { elapsedMs: 299, expected: 'rue' },
  { elapsedMs: 300, expected: 'rue haute' },
])('returns "$expected" $elapsedMs ms after the last keystroke', ({ elapsedMs, expected }) => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useDebouncedValue, { initialProps: 'rue' });

  rerender('rue haute');
  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
