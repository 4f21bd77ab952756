import type { Deletion } from '@orilla/contract/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormHeading from '../../components/auth/FormHeading';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDeletionStage } from './getDeletionStage';

interface DeletionHeadingProps {
  deletion: Deletion;
}

export default function DeletionHeading({
  deletion,
}: DeletionHeadingProps): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatAbsoluteDateTime } = useDateFormat();
  const { erasureDueAt } = deletion;
  const stage = getDeletionStage(deletion);
  const title = t(`deletion.stages.${stage}.title`);
  useAnnouncement(title);

  return (
    <FormHeading
      title={title}
      message={t(`deletion.stages.${stage}.message`, {
        time: erasureDueAt && formatAbsoluteDateTime(erasureDueAt),
      })}
    />
  );
}
