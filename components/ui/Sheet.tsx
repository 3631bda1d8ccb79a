import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppearanceContext } from './appearance';
import AppText from './AppText';
import IconButton from './IconButton';
import tw from './tw';

const TOP_MARGIN = 12;

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Called for every dismissal by the user: the Close button, a drag, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called after the opening animation, when a field can take focus without the keyboard displacing the sheet. */
  onShown?: () => void;
  /** Called after the closing animation. On iOS, a sheet that is unmounted before it closes stays on screen, frozen. */
  onHidden?: () => void;
  /** While it is set, a drag, the backdrop and Android's back button call it and leave the sheet open. */
  onDismissAttempt?: () => void;
  /** Replaces the Close button, for example with a confirm button. */
  headerAction?: ReactNode;
  children: ReactNode;
};

/** The base of every sheet. It fits its content, scrolls when that is too tall, and mounts it only while shown. */
export default function Sheet(props: SheetProps): ReactNode {
  const { title, isOpen, onClose, onShown, onHidden, onDismissAttempt, headerAction, children } = props;
  const sheetRef = useRef<TrueSheet>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const screenHeight = useSafeAreaFrame().height;
  // Stays true during the closing animation.
  const [isPresented, setIsPresented] = useState(false);
  const isVisible = isOpen || isPresented;

  useEffect(() => {
    if (isPresented && !isOpen) void sheetRef.current?.dismiss();
  }, [isOpen, isPresented]);

  const reportHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (isVisible) return () => reportHidden();
  }, [isVisible]);

  function handleDismissal(): void {
    setIsPresented(false);
    if (isOpen) onClose();
  }

  if (!isVisible) return null;

  return (
    <AppearanceContext value="light">
      <TrueSheet
        ref={sheetRef}
        detents={['auto']}
        initialDetentIndex={0}
        scrollableRef={scrollViewRef}
        insetAdjustment="never"
        maxContentHeight={screenHeight - insets.top - TOP_MARGIN}
        backgroundColor={tw.color('gray-50')}
        cornerRadius={28}
        grabber={false}
        dismissible={onDismissAttempt === undefined}
        onDismissAttempt={onDismissAttempt}
        onWillPresent={() => setIsPresented(true)}
        onDidPresent={onShown}
        onDidDismiss={handleDismissal}
        header={
          <View style={tw`flex-row items-center gap-2 pb-1 pl-5.5 pr-3.5 pt-4`}>
            <AppText role="heading" style={tw`flex-1 text-xl font-bold`}>
              {title}
            </AppText>
            {headerAction ?? <IconButton label="Close" icon="close" onPress={onClose} />}
          </View>
        }
      >
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[tw`gap-3 px-4 pt-1`, { paddingBottom: insets.bottom + 16 }]}
        >
          {children}
        </ScrollView>
      </TrueSheet>
    </AppearanceContext>
  );
}
