import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_NOTE_LENGTH } from '@/lib/captures/capture';
import type { GroupKey } from '@/lib/captures/captureKey';

import { useRuntime } from './useRuntime';

const AUTOSAVE_DELAY_MS = 1000;

type NoteDraft = { note: string; hasSaveFailed: boolean; setNote: (note: string) => void; saveNote: () => void };

/**
 * Holds typed text, also after a failed save. It saves by itself AUTOSAVE_DELAY_MS after the last edit, when the app
 * leaves the foreground and on unmount.
 */
export function useNoteDraft(groupKey: GroupKey, storedNote: string): NoteDraft {
  const { captures, notifier, services } = useRuntime();
  const [draft, setDraft] = useState(() => captures.getUnsavedNote(groupKey));
  const [hasSaveFailed, setHasSaveFailed] = useState(draft !== null);
  const note = draft ?? storedNote;

  function saveNote(): void {
    if (note === storedNote && !hasSaveFailed) return;
    setHasSaveFailed(false);
    captures.saveNote(groupKey, note).catch((error) => {
      setHasSaveFailed(true);
      notifier.showError('Your note could not be saved. Open it to try again.', error);
    });
  }

  const saveLatestNote = useEffectEvent(saveNote);
  useEffect(() => {
    const removeListener = services.appLifecycle.addForegroundListener(() => saveLatestNote());
    return () => {
      removeListener();
      saveLatestNote();
    };
  }, [services]);

  useEffect(() => {
    if (note === storedNote || hasSaveFailed || note.length > MAX_NOTE_LENGTH) return;
    const timer = setTimeout(() => saveLatestNote(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note, storedNote, hasSaveFailed]);

  return { note, hasSaveFailed, setNote: setDraft, saveNote };
}
