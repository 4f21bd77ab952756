import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCancelPendingChange,
  type PendingChangeKind,
} from '../../hooks/security/useCancelPendingChange';
import { useDateFormat } from '../../hooks/useDateFormat';
import Notice from '../Notice';

interface PendingChangeNoticeProps {
  kind: PendingChangeKind;
  effectiveAt: string;
}

export default function PendingChangeNotice({
  kind,
  effectiveAt,
}: PendingChangeNoticeProps): ReactElement {
  const { t } = useTranslation('security');
  const { formatAbsoluteDateTime } = useDateFormat();
  const cancelChange = useCancelPendingChange(kind);

  return (
    <Notice
      tone="warning"
      title={t(`pending.${kind}.title`)}
      message={t(`pending.${kind}.message`, {
        time: formatAbsoluteDateTime(effectiveAt),
      })}
      action={{ label: t(`pending.${kind}.cancel`), onPress: cancelChange }}
    />
  );
}
