import { useDeferredValue, type ReactNode } from 'react';

interface SheetContentProps {
  isClosing: boolean;
  children: ReactNode;
}

/** Renders changes to a closing sheet in the background, so that its animation starts at once. */
export default function SheetContent({
  isClosing,
  children,
}: SheetContentProps): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isClosing ? deferredChildren : children;
}
