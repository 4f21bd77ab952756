import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FormHeading from '../../components/auth/FormHeading';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useDateFormat } from '../../hooks/useDateFormat';

const FACTS = [
  { name: 'anywhere', icon: 'web' },
  { name: 'immediate', icon: 'snowflake' },
  { name: 'lockOnly', icon: 'lock-outline' },
] as const;

interface LockCodeIntroProps {
  createdAt: string | null;
  lockPageUrl: string;
}

export default function LockCodeIntro({
  createdAt,
  lockPageUrl,
}: LockCodeIntroProps): ReactElement {
  const { t } = useTranslation('security');
  const { formatAbsoluteDateTime } = useDateFormat();

  return (
    <>
      <FormHeading
        title={t('lockCode.introTitle')}
        message={t('lockCode.introMessage')}
      />
      <ConnectionNotice />
      {!!createdAt && (
        <Notice
          tone="success"
          title={t('lockCode.active')}
          message={t('lockCode.createdAt', {
            time: formatAbsoluteDateTime(createdAt),
          })}
        />
      )}
      <ListGroup>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`lockCode.facts.${name}.title`)}
            subtitle={t(`lockCode.facts.${name}.message`, { url: lockPageUrl })}
          />
        ))}
      </ListGroup>
    </>
  );
}
