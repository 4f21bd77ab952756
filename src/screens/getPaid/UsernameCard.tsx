import { usernameRoutes } from '@orilla/contract/usernames';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useShareText } from '../../hooks/useShareText';
import UsernameSheet from './UsernameSheet';

export default function UsernameCard(): ReactElement {
  const { t } = useTranslation('getPaid');
  const shareText = useShareText();
  const query = useApiQuery(usernameRoutes.getUsername, {});
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryView
      variant="section"
      query={query}
      skeleton={<Skeleton height={72} />}
    >
      {({ username }) => (
        <>
          <ListGroup>
            <ListRow
              icon="at"
              title={username ? `@${username}` : t('username.choose')}
              subtitle={t('username.benefit')}
              onPress={() => setIsEditing(true)}
            />
            {username !== null && (
              <ListRow
                icon="share-variant-outline"
                title={t('username.share')}
                onPress={() => shareText(t('username.shareText', { username }))}
              />
            )}
          </ListGroup>
          <UsernameSheet
            visible={isEditing}
            username={username}
            onClose={() => setIsEditing(false)}
          />
        </>
      )}
    </QueryView>
  );
}
