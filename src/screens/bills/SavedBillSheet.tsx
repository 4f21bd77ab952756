import { zodResolver } from '@hookform/resolvers/zod';
import { billRoutes, type SavedBill } from '@orilla/contract/bills';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/Button';
import NicknameField from '../../components/NicknameField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { nicknameFieldSchema } from '../../utils/nicknameFieldSchema';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import BillDetailList from './BillDetailList';

const formSchema = z.object({ nickname: nicknameFieldSchema });

interface SavedBillSheetProps {
  bill: SavedBill;
  onHidden(): void;
}

/** Renames or removes a saved bill. It opens when it is mounted. */
export default function SavedBillSheet({
  bill,
  onHidden,
}: SavedBillSheetProps): ReactElement {
  const { t } = useTranslation('bills');
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = (): void => setIsVisible(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { nickname: bill.nickname ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'nickname' });

  const params = { id: bill.id };
  const options = {
    invalidates: [billRoutes.listSavedBills.path],
    onSuccess: closeSheet,
  };
  const renaming = useApiMutation(billRoutes.renameSavedBill, options);
  const removal = useApiMutation(billRoutes.deleteSavedBill, options);
  const submitNickname = handleSubmit(body =>
    renaming.mutate({ params, body }),
  );
  const error = renaming.error ?? removal.error;

  return (
    <Sheet
      visible={isVisible}
      title={t('saved.sheetTitle')}
      onClose={closeSheet}
      onHidden={onHidden}
      footer={
        <>
          <Button
            label={t('saved.save')}
            loading={renaming.isPending}
            onPress={submitNickname}
          />
          <Button
            variant="danger"
            label={t('saved.remove')}
            loading={removal.isPending}
            onPress={() => removal.mutate({ params })}
          />
        </>
      }
    >
      <NicknameField
        placeholder={t('nicknamePlaceholder')}
        value={field.value}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onSubmitEditing={submitNickname}
      />
      <BillDetailList bill={bill} />
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
