import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import AccountScreen from '../screens/account/AccountScreen';
import ActivityScreen from '../screens/activity/ActivityScreen';
import CardsScreen from '../screens/cards/CardsScreen';
import HomeScreen from '../screens/home/HomeScreen';

export type TabParamList = {
  Home: undefined;
  Cards: { cardId?: string } | undefined;
  Activity: undefined;
  Account: undefined;
};

export interface Tab {
  name: keyof TabParamList;
  component: ComponentType;
  icon: IconName;
  focusedIcon: IconName;
}

export const TABS: Tab[] = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'home-outline',
    focusedIcon: 'home',
  },
  {
    name: 'Cards',
    component: CardsScreen,
    icon: 'credit-card-outline',
    focusedIcon: 'credit-card',
  },
  {
    name: 'Activity',
    component: ActivityScreen,
    icon: 'history',
    focusedIcon: 'history',
  },
  {
    name: 'Account',
    component: AccountScreen,
    icon: 'account-outline',
    focusedIcon: 'account',
  },
];
