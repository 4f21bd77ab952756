import {
  beneficiaryRoutes,
  getDisplayName,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface RemoveBeneficiarySheetProps {
  visible: boolean;
  beneficiary: Beneficiary;
  onClose(): void;
}

export default function RemoveBeneficiarySheet({
  visible,
  beneficiary,
  onClose,
}: RemoveBeneficiarySheetProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const mutation = useApiMutation(beneficiaryRoutes.deleteBeneficiary, {
    invalidates: ['/beneficiaries'],
  });

  return (
    <ConfirmSheet
      visible={visible}
      title={t('remove.title', { name: getDisplayName(beneficiary) })}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      destructive
      loading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() =>
        mutation.mutate(
          { params: { id: beneficiary.id } },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
      onHidden={mutation.reset}
    />
  );
}
