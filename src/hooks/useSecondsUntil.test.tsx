import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useSecondsUntil } from './useSecondsUntil';
import { ServicesContext } from './useServices';

test('the count reaches 0 when the deadline passes between two reads of the clock', () => {
  const deadlineAt = 1000;
  const services = { clock: { now: jest.fn(() => 0) } };
  const store = configureStore({ reducer: () => null });
  const { result } = renderHook(() => useSecondsUntil(deadlineAt), {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Provider>
    ),
  });

  services.clock.now
    .mockReturnValueOnce(deadlineAt - 1)
    .mockReturnValue(deadlineAt);
  act(() => jest.advanceTimersByTime(2 * deadlineAt));

  expect(result.current).toBe(0);
});
