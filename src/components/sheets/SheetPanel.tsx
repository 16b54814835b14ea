import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sheetChrome} from './sheetChrome';
import {SHEET_EXIT_MS} from './useSheetPresence';

const TOP_GAP = 48;

interface SheetPanelProps {
  open: boolean;
  onClose: () => void;
  dragsByHandle?: boolean;
  children: ReactNode;
}

/** The sliding panel, as tall as its content, kept in step with `open`. */
export function SheetPanel({
  open,
  onClose,
  dragsByHandle = false,
  children,
}: SheetPanelProps): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState<number>();
  const [dismissals, setDismissals] = useState(0);

  // Runs after a swipe too, so that the panel comes back if its owner keeps it open.
  useEffect(() => {
    if (open) {
      sheet.current?.expand();
    } else {
      sheet.current?.close({duration: SHEET_EXIT_MS});
    }
  }, [open, dismissals]);

  const handleDismissal = (): void => {
    if (open) {
      setDismissals(count => count + 1);
      onClose();
    }
  };

  return (
    <View
      // A browser would scroll merely hidden overflow to the focus while the panel slides in.
      className="w-full max-w-app flex-1 self-center web:*:!overflow-clip"
      onLayout={event =>
        setRoom(event.nativeEvent.layout.height - top - TOP_GAP)
      }>
      <BottomSheet
        ref={sheet}
        {...sheetChrome}
        // An entrance that takes no time closes the sheet if its content grows just then.
        animateOnMount={!useReducedMotion()}
        enablePanDownToClose
        enableContentPanningGesture={!dragsByHandle}
        maxDynamicContentSize={room}
        backdropComponent={Scrim}
        onClose={handleDismissal}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingBottom: bottom}}>
          <View className={open ? '' : 'pointer-events-none'}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}
