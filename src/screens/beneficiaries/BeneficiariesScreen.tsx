import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import BeneficiaryList from './BeneficiaryList';
import BeneficiarySheet from './BeneficiarySheet';
import RemoveBeneficiarySheet from './RemoveBeneficiarySheet';
import RenameBeneficiarySheet from './RenameBeneficiarySheet';

type SheetName = 'details' | 'rename' | 'remove';

export default function BeneficiariesScreen({
  navigation,
}: ScreenProps<'Beneficiaries'>): ReactElement {
  const { t } = useTranslation('beneficiaries');
  // Stays set after a sheet closes, so that its content remains during the animation.
  const [beneficiary, setBeneficiary] = useState<Beneficiary>();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function openAddScreen(): void {
    navigation.navigate('AddBeneficiary');
  }

  function openDetails(selected: Beneficiary): void {
    setBeneficiary(selected);
    setVisibleSheet('details');
  }

  function closeSheet(): void {
    setVisibleSheet(null);
  }

  function openSendScreen(): void {
    closeSheet();
    navigation.navigate('Send', { beneficiary });
  }

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      headerRight={
        <IconButton
          icon="plus"
          label={t('add.title')}
          onPress={openAddScreen}
        />
      }
    >
      <BeneficiaryList onSelect={openDetails} onAdd={openAddScreen} />
      {beneficiary && (
        <>
          <BeneficiarySheet
            visible={visibleSheet === 'details'}
            beneficiary={beneficiary}
            onSend={openSendScreen}
            onRename={() => setVisibleSheet('rename')}
            onRemove={() => setVisibleSheet('remove')}
            onClose={closeSheet}
          />
          <RenameBeneficiarySheet
            visible={visibleSheet === 'rename'}
            beneficiary={beneficiary}
            onClose={closeSheet}
          />
          <RemoveBeneficiarySheet
            visible={visibleSheet === 'remove'}
            beneficiary={beneficiary}
            onClose={closeSheet}
          />
        </>
      )}
    </Screen>
  );
}
