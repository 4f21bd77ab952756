import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import { formatPhone } from '@orilla/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormStep, { type StepHeader } from '../../components/auth/FormStep';
import Button from '../../components/Button';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import UploadProgress from '../../components/identity/UploadProgress';
import { useSubmitRecovery } from '../../hooks/recovery/useSubmitRecovery';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LocalFile } from '../../services/DeviceServices';
import { hasErrorCode } from '../../services/hasErrorCode';
import type { RecoveryDraft } from '../../types/RecoveryDraft';

interface RecoveryReviewStepProps {
  header: StepHeader;
  draft: RecoveryDraft;
  photos: Record<IdentityPhotoKind, LocalFile>;
  onVerifyAgain(): void;
  onSubmitted(): void;
}

export default function RecoveryReviewStep({
  header,
  draft,
  photos,
  onVerifyAgain,
  onSubmitted,
}: RecoveryReviewStepProps): ReactElement {
  const { t } = useTranslation('recovery');
  const isOnline = useIsOnline();
  const { submission, uploadProgress } = useSubmitRecovery(draft, photos);

  const footer = hasErrorCode(submission.error, 'proof_expired') ? (
    <Button label={t('review.verifyAgain')} onPress={onVerifyAgain} />
  ) : (
    <>
      {submission.isPending && <UploadProgress progress={uploadProgress} />}
      <Button
        label={t('review.submit')}
        loading={submission.isPending}
        disabled={!isOnline}
        onPress={() => submission.mutate(undefined, { onSuccess: onSubmitted })}
      />
    </>
  );

  return (
    <FormStep
      header={header}
      title={t('review.title')}
      message={t('review.message')}
      error={submission.error}
      footer={footer}
    >
      <DetailList>
        <DetailRow
          variant="stacked"
          label={t('account.label')}
          value={draft.accountEmail}
        />
        <DetailRow
          variant="stacked"
          label={t('review.email')}
          value={draft.email}
        />
        <DetailRow
          variant="stacked"
          label={t('review.phone')}
          value={formatPhone(draft.phone)}
        />
      </DetailList>
    </FormStep>
  );
}
