import type { NoticeTarget } from '@orilla/contract/notices/defineNotice';
import type { Notice } from '@orilla/contract/notices/inbox';
import { useNavigation } from '@react-navigation/native';
import { useNoticePresenter } from '../hooks/notices/useNoticePresenter';
import { createNavigateAction } from '../navigation/createNavigateAction';
import { showToast } from '../utils/showToast';

export function useNoticeToast(): (notice: Notice) => void {
  const navigation = useNavigation();
  const presentNotice = useNoticePresenter();

  function isOnScreen(target: NoticeTarget): boolean {
    const route = navigation.getState()?.routes.at(-1);
    return (
      route?.name === target.name &&
      JSON.stringify(route.params) === JSON.stringify(target.params)
    );
  }

  return notice => {
    const { tone, title, body, hasToast, target } = presentNotice(notice);
    if (!hasToast || (target && isOnScreen(target))) {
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
