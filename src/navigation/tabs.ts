import type { ComponentType } from 'react';
import ActivityScreen from '../screens/activity/ActivityScreen';
import HomeScreen from '../screens/home/HomeScreen';

export type TabParamList = {
  Home: undefined;
  Activity: undefined;
  Account: undefined;
};

interface Tab {
  name: keyof TabParamList;
  component: ComponentType;
}

export const TABS: Tab[] = [
  { name: 'Home', component: HomeScreen },
  { name: 'Activity', component: ActivityScreen },
];
