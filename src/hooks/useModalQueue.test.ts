import { act, renderHook } from '@testing-library/react-native';
import { useModalQueue, waitForModalsToClose } from './useModalQueue';

function requestModal() {
  return renderHook(useModalQueue, { initialProps: true });
}

test('a modal waits until the previous one has finished closing', () => {
  const first = requestModal();
  first.rerender(false);
  const second = requestModal();
  expect(second.result.current.canPresent).toBe(false);

  act(() => first.result.current.markHidden());

  expect(second.result.current.canPresent).toBe(true);
});

test('an open modal hides for a later one and then returns', () => {
  const first = requestModal();
  const second = requestModal();
  expect(first.result.current.canPresent).toBe(false);
  act(() => first.result.current.markHidden());

  second.rerender(false);
  act(() => second.result.current.markHidden());

  expect(first.result.current.canPresent).toBe(true);
});

test('a modal that unmounts while open does not block the next', () => {
  requestModal().unmount();

  expect(requestModal().result.current.canPresent).toBe(true);
});

test('of two modals requested in one render, only the later is presented', () => {
  const { result } = renderHook(() => [
    useModalQueue(true),
    useModalQueue(true),
  ]);

  expect(result.current.map(modal => modal.canPresent)).toEqual([false, true]);
});

test('waitForModalsToClose resolves only after the closing modal has hidden', async () => {
  const modal = requestModal();
  modal.rerender(false);
  const onClosed = jest.fn();
  void waitForModalsToClose().then(onClosed);
  await act(async () => {});
  expect(onClosed).not.toHaveBeenCalled();

  await act(async () => modal.result.current.markHidden());

  expect(onClosed).toHaveBeenCalled();
});
