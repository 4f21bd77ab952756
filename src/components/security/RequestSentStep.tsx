import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/types';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

interface RequestSentStepProps {
  title: string;
  message: string;
}

/** The last screen of a request that takes effect later. */
export default function RequestSentStep(
  props: RequestSentStepProps,
): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation<RootNavigation>();

  return (
    <Screen
      variant="plain"
      footer={<Button label={t('done')} onPress={navigation.popToTop} />}
    >
      <EmptyState icon="clock-check-outline" tone="success" {...props} />
    </Screen>
  );
}
