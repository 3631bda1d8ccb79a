import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Unsubscribe } from '@/lib/events/emitter';
import type { Notice, Notifier } from '@/lib/notices/notifier';
import type { CameraScreenStore } from '@/stores/cameraScreenStore';

import ToastPill from './ToastPill';

/** Clears the status chips and the screen titles. */
const TOP_OFFSET = 50;
const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

const TOAST_CONFIG: ToastConfig = { notice: ({ props }) => <ToastPill notice={props} /> };

function showToast(notice: Notice): void {
  const visibilityTime = BASE_DURATION_MS + notice.message.length * DURATION_PER_CHARACTER_MS;
  Toast.show({ type: 'notice', props: notice, visibilityTime });
}

/** A toast must not light up the blank screen, so its first error, or else its latest notice, is shown afterwards. */
function subscribeToNotices(notifier: Notifier, cameraScreen: CameraScreenStore | undefined): Unsubscribe {
  let deferredNotice: Notice | null = null;
  const removeNoticeListener = notifier.addNoticeListener((notice) => {
    if (notice.cause !== undefined) console.warn(notice.message, notice.cause);
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (!cameraScreen?.getState().isBlank) showToast(notice);
    else if (deferredNotice?.tone !== 'error') deferredNotice = notice;
  });
  const removeScreenListener = cameraScreen?.subscribe(({ isBlank }) => {
    if (isBlank) Toast.hide();
    if (isBlank || deferredNotice === null) return;
    showToast(deferredNotice);
    deferredNotice = null;
  });
  return () => {
    removeNoticeListener();
    removeScreenListener?.();
  };
}

/** `cameraScreen` is undefined until the runtime has started. */
type ToastHostProps = { notifier: Notifier; cameraScreen: CameraScreenStore | undefined };

export default function ToastHost({ notifier, cameraScreen }: ToastHostProps): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => subscribeToNotices(notifier, cameraScreen), [notifier, cameraScreen]);
  return (
    <TrueSheetOverlay>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />
    </TrueSheetOverlay>
  );
}
