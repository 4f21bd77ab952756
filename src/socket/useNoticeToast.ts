import type { Notice } from '@orilla/contract/notices/inbox';
import { useNavigation } from '@react-navigation/native';
import { useNoticePresenter } from '../hooks/notices/useNoticePresenter';
import { useIsRouteOpen } from '../hooks/useIsRouteOpen';
import { createNavigateAction } from '../navigation/createNavigateAction';
import { showToast } from '../utils/showToast';

export function useNoticeToast(): (notice: Notice) => void {
  const navigation = useNavigation();
  const presentNotice = useNoticePresenter();
  const isRouteOpen = useIsRouteOpen();

  return notice => {
    const { tone, title, body, hasToast, target } = presentNotice(notice);
    if (!hasToast || (target && isRouteOpen(target))) {
      return;
    }
    showToast({
      tone,
      title,
      message: body,
      onPress: () =>
        navigation.dispatch(createNavigateAction(target ?? { name: 'Inbox' })),
    });
  };
}
