import { useRef, type ReactNode } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import Sheet from '@/components/ui/Sheet';
import tw from '@/components/ui/tw';
import { MAX_NOTE_LENGTH } from '@/lib/captures/capture';
import { formatCount } from '@/lib/format/quantities';

const FIELD_OUTLINE = { outlineStyle: 'solid', outlineWidth: 1, outlineColor: tw.color('emerald-700') } as const;

function describeLength(noteLength: number): string {
  const excessLength = noteLength - MAX_NOTE_LENGTH;
  if (excessLength > 0) return `${formatCount(excessLength, 'character')} too many. Shorten it to save.`;
  return `${noteLength.toLocaleString('en-GB')} of ${formatCount(MAX_NOTE_LENGTH, 'character')}`;
}

type NoteSheetProps = {
  title: string;
  isOpen: boolean;
  note: string;
  onChange: (note: string) => void;
  onClose: () => void;
};

/** Text beyond MAX_NOTE_LENGTH is never truncated: the sheet stays open until the user has shortened it. */
export default function NoteSheet({ title, isOpen, note, onChange, onClose }: NoteSheetProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const isTooLong = note.length > MAX_NOTE_LENGTH;
  const lengthText = describeLength(note.length);
  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      onShown={() => inputRef.current?.focus()}
      onDismissAttempt={isTooLong ? () => AccessibilityInfo.announceForAccessibility(lengthText) : undefined}
      headerAction={
        <IconButton label="Save note" icon="checkmark" variant="primary" isDisabled={isTooLong} onPress={onClose} />
      }
    >
      <TextInput
        ref={inputRef}
        aria-label="Note text"
        multiline
        value={note}
        onChangeText={onChange}
        placeholder="What was it, and what was it doing?"
        placeholderTextColor={tw.color('gray-500')}
        cursorColor={tw.color('emerald-700')}
        textAlignVertical="top"
        style={[tw`h-40 rounded-2xl bg-white px-4 py-3 font-normal text-base text-gray-900`, FIELD_OUTLINE]}
      />
      <AppText
        role={isTooLong ? 'alert' : undefined}
        tone="secondary"
        style={tw.style('px-2 text-right text-caption tabular-nums', isTooLong && 'font-semibold text-red-700')}
      >
        {lengthText}
      </AppText>
    </Sheet>
  );
}
