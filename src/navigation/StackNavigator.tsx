import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { renderRouteLayout } from './RouteLayout';
import type { FlowScreens, RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface StackNavigatorProps {
  /** The first is the initial route. */
  screens: Partial<FlowScreens<RootStackParamList>>;
  /** A change closes every open screen. */
  navigationKey?: string;
}

export default function StackNavigator({
  screens,
  navigationKey,
}: StackNavigatorProps): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';

  return (
    <Stack.Navigator
      screenLayout={renderRouteLayout}
      screenOptions={{ headerShown: false, animation }}
    >
      <Stack.Group navigationKey={navigationKey}>
        {Object.entries(screens).map(([name, component]) => (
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
