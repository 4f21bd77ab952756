import { isBillCountry } from '@orilla/contract/billers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import BillerBrowser from './BillerBrowser';

export default function BillsScreen({
  navigation,
  route,
}: ScreenProps<'Bills'>): ReactElement {
  const { t } = useTranslation('bills');
  const profileQuery = useProfile();

  return (
    <Screen title={t('title')} scrollable={false}>
      <QueryView query={profileQuery}>
        {({ homeCountry }) =>
          isBillCountry(homeCountry) ? (
            <BillerBrowser
              homeCountry={homeCountry}
              initialCountry={route.params?.country ?? homeCountry}
            />
          ) : (
            <EmptyState
              icon="earth"
              title={t('unsupported.title')}
              message={t('unsupported.message')}
              action={{
                label: t('unsupported.action'),
                onPress: () => navigation.replace('Send'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
