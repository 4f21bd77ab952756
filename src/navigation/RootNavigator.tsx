import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useSession } from '../contexts/SessionContext';
import { holderScreens } from './flows';
import { pinProofScreens, signInScreens } from './flows/auth';
import { onboardingScreens } from './flows/onboarding';
import TabNavigator from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Only the current stage's screens are registered; the first is its initial route. */
const SCREENS_BY_STAGE = {
  signed_out: signInScreens,
  onboarding: onboardingScreens,
  pin_required: pinProofScreens,
  active: { Tabs: TabNavigator, ...holderScreens },
};

export default function RootNavigator(): ReactElement {
  const stage = useSession(state => state.session?.stage) ?? 'signed_out';

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Stack.Group navigationKey={stage}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootStackParamList}
            component={component as ComponentType}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
