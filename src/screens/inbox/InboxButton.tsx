import { MAX_UNREAD_COUNT, noticeRoutes } from '@orilla/contract/notices/inbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { radius, spacing, useTheme } from '../../theme';

export default function InboxButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const count = useApiQuery(noticeRoutes.countUnread, {}).data?.count ?? 0;
  const countText =
    count < MAX_UNREAD_COUNT ? String(count) : `${MAX_UNREAD_COUNT - 1}+`;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('titleWithUnread', { countText }) : t('title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.accent }]}
        >
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
