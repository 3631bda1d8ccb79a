import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { Notice, Notifier } from '@/lib/notices/notifier';

import ToastPill from './ToastPill';

/** Clears the status chips and the screen titles. */
const TOP_OFFSET = 50;
const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

const TOAST_CONFIG: ToastConfig = { notice: ({ props }) => <ToastPill notice={props} /> };

function showToast(notice: Notice): void {
  if (notice.cause !== undefined) console.warn(notice.message, notice.cause);
  const visibilityTime = BASE_DURATION_MS + notice.message.length * DURATION_PER_CHARACTER_MS;
  Toast.show({ type: 'notice', props: notice, visibilityTime });
  AccessibilityInfo.announceForAccessibility(notice.message);
}

type ToastHostProps = { notifier: Notifier };

export default function ToastHost({ notifier }: ToastHostProps): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => notifier.addNoticeListener(showToast), [notifier]);
  return (
    <TrueSheetOverlay>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />
    </TrueSheetOverlay>
  );
}
