import type { Notice } from '@orilla/contract/notices/inbox';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import RoundIcon from '../../components/RoundIcon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useNoticePresenter } from '../../hooks/notices/useNoticePresenter';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createNavigateAction } from '../../navigation/createNavigateAction';
import { layout, spacing, useTheme } from '../../theme';
import { getNoticeIcon } from './getNoticeIcon';

interface InboxRowProps {
  notice: Notice;
}

function InboxRow({ notice }: InboxRowProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const presentNotice = useNoticePresenter();
  const { tone, title, body, target } = presentNotice(notice);
  const rowStyle = [styles.row, { borderColor: colors.hairline }];

  const content = (
    <>
      <RoundIcon icon={getNoticeIcon(notice.kind, tone)} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="muted">{body}</Text>
        <View style={styles.footer}>
          <Text variant="caption" color="muted">
            {formatDateTime(notice.createdAt)}
          </Text>
          {!notice.isRead && <Badge tone="info" label={t('unread')} />}
        </View>
      </View>
    </>
  );

  if (!target) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      onPress={() => navigation.dispatch(createNavigateAction(target))}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: layout.rowGap,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  texts: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
  },
});
