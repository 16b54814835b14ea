import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {IconButton} from '../buttons/IconButton';
import {CloseIcon} from '../icons/icons';
import {Text} from '../Text';
import {SheetPanel} from './SheetPanel';
import {useCloseOnLeave} from './useCloseOnLeave';
import {ParentSheetContext, useSheetPresence} from './useSheetPresence';

export interface SheetProps {
  open: boolean;
  title: string;
  /** The user asks to close it: by a swipe, a tap outside, Close, Back or Escape. */
  onClose: () => void;
  /** It has left the screen. */
  onClosed?: () => void;
  /** For content that takes vertical drags itself, such as a phone's time wheels. */
  dragsByHandle?: boolean;
  children?: ReactNode;
}

/**
 * A modal sheet. `Modal` brings Back, Escape, the dialog role and the focus trap.
 * For one sheet to open over another, render it among the first one's children.
 */
export function Sheet({onClosed, ...props}: SheetProps): ReactElement | null {
  const {id, isPresent, isCovered} = useSheetPresence(props.open, onClosed);
  useCloseOnLeave(props.open, props.onClose);

  if (!isPresent) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      aria-hidden={isCovered}
      onRequestClose={props.onClose}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <SheetPanel {...props}>
            <ParentSheetContext value={id}>
              <HeldContent {...props} />
            </ParentSheetContext>
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Content({title, onClose, children}: SheetProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      className="gap-3 px-gutter pb-gutter pt-1"
      onAccessibilityEscape={onClose}>
      <View className="flex-row items-center gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={CloseIcon}
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {children}
    </View>
  );
}

// A closing sheet keeps what it showed, even if its owner has already dropped the data.
const HeldContent = memo(Content, (_, next) => !next.open);
