import { planRoutes, type PlanCurrency } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useApi } from '../../contexts/ApiContext';
import { usePlanMutation } from '../../hooks/plans/usePlanMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootNavigation } from '../../navigation/types';

interface DeletePlanRowProps {
  currency: PlanCurrency;
}

export default function DeletePlanRow({
  currency,
}: DeletePlanRowProps): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation<RootNavigation>();
  const api = useApi();
  const deletion = usePlanMutation(() =>
    api.request(planRoutes.deletePlan, { params: { currency } }),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          variant="danger"
          icon="delete-outline"
          title={t('delete.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <ConfirmSheet
        visible={isSheetOpen && !deletion.isSuccess}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        destructive
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsSheetOpen(false)}
        onHidden={() =>
          deletion.isSuccess && navigation.popTo('Plan', { currency })
        }
      />
    </>
  );
}
