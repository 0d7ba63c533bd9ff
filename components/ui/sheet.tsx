import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackPress } from '@/hooks/use-back-press';

import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Typography } from './typography';

const TOP_GAP = 24;

function Backdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      // The library's own tap would close a sheet that a double tap has just opened.
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <Pressable role="button" aria-label="Dismiss" onPress={close} className="flex-1" />
    </BottomSheetBackdrop>
  );
}

// The library's own handle and background announce themselves as sliders.
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-surface" />
);
const Handle = () => <View className="my-2.5 h-1 w-8 self-center rounded-full bg-ink-soft" />;

type SheetProps = { title: string; onClose(): void; children: ReactNode };

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const modal = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    modal.current?.present();
    return () => {
      mounted.current = false;
    };
  }, []);
  useBackPress(onClose);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={top + TOP_GAP}
      keyboardBlurBehavior="restore"
      // It also fires after the closing animation of a sheet that its owner has already closed.
      onDismiss={() => mounted.current && onClose()}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          accessibilityViewIsModal
          className="gap-4 px-4"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="flex-row items-center">
            <Typography role="heading" variant="heading" className="flex-1">
              {title}
            </Typography>
            <IconButton icon="close" label="Close" onPress={onClose} className="-mr-2" />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
