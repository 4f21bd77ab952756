import { NavigationIndependentTree } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { accessScreens } from './flows/access';
import { unlockScreens } from './flows/auth';
import { supportScreens } from './flows/support';
import NavigationProvider from './NavigationProvider';
import StackNavigator from './StackNavigator';

// The other support screens list the holder's earlier tickets.
const { NewTicket, Ticket } = supportScreens;
const SCREENS = { ...unlockScreens, ...accessScreens, NewTicket, Ticket };

/** Has its own container, so that no navigation action of the hidden screens can reach it. */
export default function LockNavigator(): ReactElement {
  return (
    <NavigationIndependentTree>
      <NavigationProvider>
        <StackNavigator screens={SCREENS} />
      </NavigationProvider>
    </NavigationIndependentTree>
  );
}
