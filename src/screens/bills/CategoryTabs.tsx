import {
  billerCategorySchema,
  type BillerCategory,
} from '@orilla/contract/billers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Tabs from '../../components/Tabs';

const CATEGORIES = [undefined, ...billerCategorySchema.options];

interface CategoryTabsProps {
  /** Undefined for all categories. */
  value: BillerCategory | undefined;
  onChange(category: BillerCategory | undefined): void;
}

export default function CategoryTabs(
  tabsProps: CategoryTabsProps,
): ReactElement {
  const { t } = useTranslation('bills');

  return (
    <Tabs
      {...tabsProps}
      label={t('category')}
      options={CATEGORIES.map(value => ({
        value,
        label: t(`categories.${value ?? 'all'}`),
      }))}
    />
  );
}
