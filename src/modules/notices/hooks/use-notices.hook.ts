import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { PushMessage } from '../../../core/interfaces/push.interface';
import { showToast } from '../../../shared/components/feedback/toast.component';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import {
  getNoticeRoute,
  isSameRoute,
  type NoticeRoute,
} from '../utils/notice-route.util';

/** The screen of each of these types shows the notice's whole content. */
const INLINE_NOTICE_TYPES = ['message', 'tracking_stopped'];

/** Shows a notice as a toast in the foreground, and opens the screen of a pressed notice. */
export function useNotices(): void {
  const { push } = useServices();
  const { driverId } = useSession();
  const navigation = use(NavigationContainerRefContext);
  const toastRef = useRef<{ route: NoticeRoute; hide: () => void }>(null);

  function isRouteOpen(route: NoticeRoute): boolean {
    return isSameRoute(route, navigation?.getCurrentRoute());
  }

  const openNotice = useLatestCallback((message: PushMessage) => {
    const route = getNoticeRoute(message, driverId);
    if (route.name === 'Home') {
      navigation?.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    } else if (!isRouteOpen(route)) {
      navigation?.dispatch(StackActions.push(route.name, route.params));
    }
  });

  const showNotice = useLatestCallback((message: PushMessage) => {
    const route = getNoticeRoute(message, driverId);
    const { title, body } = message;
    if (!isRouteOpen(route)) {
      const hide = showToast(body, {
        title,
        action: { label: 'View', onPress: () => openNotice(message) },
      });
      toastRef.current = { route, hide };
    } else if (!INLINE_NOTICE_TYPES.includes(message.type)) {
      showToast(body, { title });
    }
  });

  const hideOpenedNotice = useLatestCallback(() => {
    if (toastRef.current && isRouteOpen(toastRef.current.route)) {
      toastRef.current.hide();
    }
  });

  useEffect(
    () => navigation?.addListener('state', hideOpenedNotice),
    [navigation, hideOpenedNotice],
  );
  useEffect(() => push.onMessage(showNotice), [push, showNotice]);
  useEffect(() => push.onNotificationPress(openNotice), [push, openNotice]);
  useEffect(() => void push.register(), [push]);
}
