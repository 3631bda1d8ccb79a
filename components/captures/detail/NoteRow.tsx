import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useNoteDraft } from '@/hooks/useNoteDraft';
import { getGroupKey } from '@/lib/captures/captureKey';
import type { CaptureEntry } from '@/lib/captures/readGroup';

import NoteSheet from './NoteSheet';

type NoteRowProps = { entry: CaptureEntry; isBurst: boolean };

/** Every way of closing the sheet saves the note. */
export default function NoteRow({ entry, isBurst }: NoteRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { note, hasSaveFailed, setNote, saveNote } = useNoteDraft(getGroupKey(entry.key), entry.capture.note);
  const label = hasSaveFailed ? 'Note, not saved' : 'Note';
  const isEmpty = note.trim() === '';

  function closeSheet(): void {
    setIsEditing(false);
    saveNote();
  }

  return (
    <>
      <Touchable
        aria-label={isEmpty ? 'Add a note' : `${label}: ${note}`}
        onPress={() => setIsEditing(true)}
        style={tw`flex-row items-center gap-3 px-4 py-2.5`}
      >
        <View style={tw`flex-1`}>
          <AppText tone="secondary" style={tw.style('text-xs', hasSaveFailed && 'font-semibold text-red-700')}>
            {label}
          </AppText>
          <AppText tone={isEmpty ? 'accent' : 'primary'} numberOfLines={4}>
            {isEmpty ? 'Add a note' : note}
          </AppText>
        </View>
        <Icon name="create-outline" size={22} color="emerald-700" />
      </Touchable>
      <NoteSheet
        title={isBurst ? 'Note for this burst' : 'Note'}
        isOpen={isEditing}
        note={note}
        onChange={setNote}
        onClose={closeSheet}
      />
    </>
  );
}
