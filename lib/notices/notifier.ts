import { createEmitter, type AddListener } from '@/lib/events/emitter';

export type NoticeTone = 'info' | 'success' | 'warning' | 'thermal' | 'error';

/** A toast. `message` is user-facing text; `cause` is the error behind it, for the device log. */
export type Notice = { tone: NoticeTone; message: string; cause?: unknown };

export type Notifier = {
  showNotice: (tone: NoticeTone, message: string) => void;
  showError: (message: string, cause: unknown) => void;
  addNoticeListener: AddListener<Notice>;
};

export function createNotifier(): Notifier {
  const notices = createEmitter<Notice>();
  return {
    showNotice: (tone, message) => notices.emitEvent({ tone, message }),
    showError: (message, cause) => notices.emitEvent({ tone: 'error', message, cause }),
    addNoticeListener: notices.addListener,
  };
}
