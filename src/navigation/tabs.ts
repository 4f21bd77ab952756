import type { ComponentType } from 'react';

export type TabParamList = {
  Home: undefined;
  Activity: undefined;
  Account: undefined;
};

interface Tab {
  name: keyof TabParamList;
  component: ComponentType;
}

export const TABS: Tab[] = [];
