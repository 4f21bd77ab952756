import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormHeading from '../../components/auth/FormHeading';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';

const STEPS = [
  { name: 'passport', icon: 'passport' },
  { name: 'selfie', icon: 'account-outline' },
  { name: 'location', icon: 'map-marker-outline' },
] as const;

interface IdentityIntroProps {
  /** Why the previous check was rejected, if it was. */
  rejectReason: string | null;
}

export default function IdentityIntro({
  rejectReason,
}: IdentityIntroProps): ReactElement {
  const { t } = useTranslation(['identity', 'support']);
  const navigation = useNavigation();

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t(rejectReason ? 'intro.resubmit' : 'intro.start')}
          onPress={() => navigation.navigate('IdentityCheck')}
        />
      }
    >
      {rejectReason ? (
        <Notice
          tone="error"
          title={t('rejected.title')}
          // The default covers a reason that is newer than this version of the app.
          message={t(`rejected.reasons.${rejectReason}`, {
            defaultValue: t('rejected.reasons.not_verifiable'),
          })}
          action={{
            label: t('support:contact'),
            onPress: () =>
              navigation.navigate('NewTicket', { topic: 'identity' }),
          }}
        />
      ) : (
        <FormHeading title={t('verify')} message={t('intro.message')} />
      )}
      <ListGroup>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.description`)}
          />
        ))}
      </ListGroup>
      <Notice tone="success" icon="lock-outline" message={t('intro.privacy')} />
    </Screen>
  );
}
