import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { renderInApp } from '@/test/render';

import { ActionSheet } from './action-sheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs an action later than it closes, when iOS can present a picker', async () => {
  const times = { closedAt: NaN, pressedAt: NaN };
  const actions = [{ label: 'Camera', onPress: () => (times.pressedAt = Date.now()) }];
  await renderInApp(
    <ActionSheet actions={actions} onClose={() => (times.closedAt = Date.now())} />,
  );

  await fireEventAsync.press(screen.getByText('Camera'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(times.pressedAt).toBeGreaterThan(times.closedAt);
});
