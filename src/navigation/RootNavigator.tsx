import type { ReactElement } from 'react';
import { useSession } from '../contexts/SessionContext';
import { holderScreens } from './flows';
import { accessScreens } from './flows/access';
import { pinProofScreens, signInScreens } from './flows/auth';
import { onboardingScreens } from './flows/onboarding';
import { supportScreens } from './flows/support';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

/** Only the current stage's screens are registered. */
const SCREENS_BY_STAGE = {
  signed_out: { ...signInScreens, Recovery: accessScreens.Recovery },
  onboarding: onboardingScreens,
  pin_required: { ...pinProofScreens, ...accessScreens, ...supportScreens },
  active: { Tabs: TabNavigator, ...holderScreens, ...accessScreens },
};

export default function RootNavigator(): ReactElement {
  const stage = useSession(state => state.session?.stage) ?? 'signed_out';

  return (
    <StackNavigator screens={SCREENS_BY_STAGE[stage]} navigationKey={stage} />
  );
}
