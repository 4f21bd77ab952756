import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import BeneficiaryList from './BeneficiaryList';

interface BeneficiaryPickerProps extends ComponentProps<
  typeof BeneficiaryList
> {
  title: string;
  /** Shown above the list. */
  children?: ReactNode;
}

/** A whole screen for choosing or adding a beneficiary. */
export default function BeneficiaryPicker({
  title,
  children,
  ...listProps
}: BeneficiaryPickerProps): ReactElement {
  const { t } = useTranslation('beneficiaries');

  return (
    <Screen title={title} scrollable={false}>
      {children}
      <BeneficiaryList {...listProps} heading={t('choose')} />
    </Screen>
  );
}
