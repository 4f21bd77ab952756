import type { DepositInstructions } from '@orilla/contract/deposits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import IbanRow from '../iban/IbanRow';
import { getDepositFields } from './depositFields';

interface BankDepositDetailsProps {
  instructions: Exclude<DepositInstructions, { kind: 'crypto' }>;
}

export default function BankDepositDetails({
  instructions,
}: BankDepositDetailsProps): ReactElement {
  const { t } = useTranslation('deposit');
  const needsReference =
    instructions.kind === 'iban' && instructions.reference !== null;

  return (
    <>
      <DetailList>
        {getDepositFields(instructions).map(
          ({ label, value, groupedValue = value }) => (
            <DetailRow
              key={label}
              variant="stacked"
              label={label}
              value={groupedValue}
              copyValue={value}
            />
          ),
        )}
      </DetailList>
      {needsReference ? (
        <>
          <Notice tone="warning" message={t('notes.reference')} />
          <ListGroup>
            <IbanRow />
          </ListGroup>
        </>
      ) : (
        <Notice message={t(`notes.${instructions.kind}`)} />
      )}
    </>
  );
}
