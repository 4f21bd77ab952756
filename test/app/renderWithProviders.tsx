import { renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import AppProviders from '../../src/contexts/AppProviders';
import { advanceTime } from './actions';
import { createAppFixture, type AppFixtureOptions } from './createAppFixture';

function createWrapper(fixture: Awaited<ReturnType<typeof createAppFixture>>) {
  return ({ children }: PropsWithChildren) => (
    <AppProviders {...fixture}>{children}</AppProviders>
  );
}

/** Renders `element` inside the app's providers, without the navigator. */
export async function renderWithProviders(
  element: ReactElement,
  options?: AppFixtureOptions,
) {
  const fixture = await createAppFixture(options);
  await renderAsync(element, { wrapper: createWrapper(fixture) });
  await advanceTime(0);
  return fixture;
}

export async function renderHookWithProviders<Result, Props>(
  useHook: (props: Props) => Result,
  options: AppFixtureOptions & { initialProps?: Props } = {},
) {
  const fixture = await createAppFixture(options);
  const hook = await renderHookAsync(useHook, {
    initialProps: options.initialProps,
    wrapper: createWrapper(fixture),
  });
  await advanceTime(0);
  return { ...fixture, ...hook };
}
