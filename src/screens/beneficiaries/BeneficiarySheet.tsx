import { formatCuit } from '@orilla/contract/accounts/cuit';
import {
  getAccountLabel,
  groupAccountRef,
  NETWORK_NAMES,
} from '@orilla/contract/accounts/format';
import {
  getDisplayName,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useIsOnline } from '../../hooks/useIsOnline';

interface BeneficiarySheetProps {
  visible: boolean;
  beneficiary: Beneficiary;
  onSend(): void;
  onRename(): void;
  onRemove(): void;
  onClose(): void;
}

export default function BeneficiarySheet({
  beneficiary,
  onSend,
  onRename,
  onRemove,
  ...sheetProps
}: BeneficiarySheetProps): ReactElement {
  const { t } = useTranslation(['beneficiaries', 'common']);
  const isOnline = useIsOnline();
  const { name, nickname, accountRef, bankName, currency, network, taxId } =
    beneficiary;

  return (
    <Sheet
      {...sheetProps}
      title={getDisplayName(beneficiary)}
      footer={
        <Button
          label={t('details.send')}
          disabled={!isOnline}
          onPress={onSend}
        />
      }
    >
      <DetailList>
        <DetailRow
          variant="stacked"
          label={getAccountLabel(beneficiary)}
          value={groupAccountRef(beneficiary)}
          copyValue={accountRef}
        />
        {!!nickname && <DetailRow label={t('details.holder')} value={name} />}
        {!!bankName && <DetailRow label={t('details.bank')} value={bankName} />}
        {network && (
          <DetailRow
            label={t('details.network')}
            value={NETWORK_NAMES[network]}
          />
        )}
        <DetailRow
          label={t('details.currency')}
          value={t(`common:currencies.${currency}`)}
        />
        {!!taxId && (
          <DetailRow label={t('details.taxId')} value={formatCuit(taxId)} />
        )}
      </DetailList>
      <ListGroup>
        <ListRow
          title={t('details.rename')}
          icon="pencil-outline"
          onPress={onRename}
        />
        <ListRow
          title={t('details.remove')}
          icon="trash-can-outline"
          variant="danger"
          onPress={onRemove}
        />
      </ListGroup>
    </Sheet>
  );
}
