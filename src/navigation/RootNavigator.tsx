import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { holderScreens } from './flows';
import TabNavigator from './TabNavigator';
import type { FlowScreens, RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderGroup(
  screens: Partial<FlowScreens<RootStackParamList>>,
): ReactElement {
  return (
    <Stack.Group>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackParamList}
          component={component as ComponentType}
        />
      ))}
    </Stack.Group>
  );
}

export default function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      {renderGroup({ Tabs: TabNavigator, ...holderScreens })}
    </Stack.Navigator>
  );
}
