import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from '../../src/utils/useToday';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-14T23:59:30+01:00') }));
afterEach(() => jest.useRealTimers());

it('changes at midnight', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-15');
});

it('changes on return from the background', () => {
  const { result } = renderHook(useToday);
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(new Date('2027-03-16T08:00:00+01:00'));

  act(() => handleAppState('active'));

  expect(result.current).toBe('2027-03-16');
});
