import { useEffect, useId } from 'react';
import { create } from 'zustand';

interface ModalQueueState {
  /** The modals that ask to be visible, oldest first. */
  requestedIds: string[];
  /** The modal on screen, including while it animates out. */
  presentedId: string | null;
}

const useModalQueueStore = create<ModalQueueState>(() => ({
  requestedIds: [],
  presentedId: null,
}));

function addRequest(id: string): void {
  useModalQueueStore.setState(state => ({
    requestedIds: [...state.requestedIds, id],
  }));
}

function removeRequest(id: string): void {
  useModalQueueStore.setState(state => ({
    requestedIds: state.requestedIds.filter(requestedId => requestedId !== id),
  }));
}

function clearPresentedId(id: string): void {
  if (useModalQueueStore.getState().presentedId === id) {
    useModalQueueStore.setState({ presentedId: null });
  }
}

/** iOS presents a share sheet from the open modal, and closes it in that modal's place. */
export function waitForModalsToClose(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = useModalQueueStore.subscribe(resolveIfClosed);
    resolveIfClosed();

    function resolveIfClosed(): void {
      if (useModalQueueStore.getState().presentedId === null) {
        unsubscribe();
        resolve();
      }
    }
  });
}

interface ModalQueueEntry {
  canPresent: boolean;
  /** Call when the modal has been dismissed. */
  markHidden(): void;
}

/**
 * iOS ignores a modal that is presented while a sibling is open or closing.
 * The latest request is presented once the previous modal has hidden.
 */
export function useModalQueue(isRequested: boolean): ModalQueueEntry {
  const id = useId();
  const canPresent = useModalQueueStore(
    ({ requestedIds, presentedId }) =>
      requestedIds.at(-1) === id &&
      (presentedId === null || presentedId === id),
  );

  useEffect(() => {
    if (isRequested) {
      addRequest(id);
      return () => removeRequest(id);
    }
  }, [id, isRequested]);

  useEffect(() => {
    if (canPresent) {
      useModalQueueStore.setState({ presentedId: id });
    }
  }, [id, canPresent]);

  useEffect(() => () => clearPresentedId(id), [id]);

  return { canPresent, markHidden: () => clearPresentedId(id) };
}
