import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../platform/PlatformProvider';
import { IconButton } from './IconButton';
import {
  SHEET_ACCESSIBILITY_PROPS,
  SHEET_HANDLE_HEIGHT,
  SheetBackdrop,
  SheetBackground,
  SheetHandle,
} from './sheet-parts';
import { SheetDialog, useOpenSheetId } from './SheetHost';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** A label above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** An icon button beside the close button. */
  headerAction?: ReactNode;
  /** False leaves what is behind the sheet undimmed and touchable, as a map should be. */
  hasBackdrop?: boolean;
  /** The largest share of the window that the sheet takes. Longer content scrolls. */
  maxHeightFraction?: number;
  /** Reports the height that the sheet covers, from the bottom of the window. */
  onHeightChange?(height: number): void;
  children: ReactNode;
}

/** A modal sheet as high as its content, above the tab bar. It is hidden while its screen is not focused. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: Omit<SheetProps, 'isOpen'>) {
  const { onClose, title, eyebrow, subtitle, headerAction, hasBackdrop = true, maxHeightFraction = 0.9 } = props;
  const { moveAccessibilityFocus } = usePlatform();
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * maxHeightFraction;
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  const hasFocusedTitle = useRef(false);
  const sheetId = useOpenSheetId();

  useEffect(() => modalRef.current?.present(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleChange(index: number) {
    if (index < 0) return;
    if (titleRef.current && !hasFocusedTitle.current) moveAccessibilityFocus(titleRef.current);
    hasFocusedTitle.current = true;
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_ACCESSIBILITY_PROPS}
      topInset={insets.top}
      maxDynamicContentSize={maxHeight}
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backdropComponent={hasBackdrop ? SheetBackdrop : undefined}
      onChange={handleChange}
      // The library also calls this after an unmount, which is not the traveller closing the sheet.
      onDismiss={() => modalRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* The content is rendered in a portal, outside its screen's context. */}
        <NavigationContext value={navigation}>
          <SheetDialog
            sheetId={sheetId}
            aria-label={title}
            onAccessibilityEscape={onClose}
            onLayout={({ nativeEvent: { layout } }) =>
              props.onHeightChange?.(Math.min(layout.height + SHEET_HANDLE_HEIGHT, maxHeight))
            }
            className="gap-3 px-5"
          >
            <View className="flex-row items-start gap-2">
              <View className="min-h-11 flex-1 justify-center">
                {eyebrow ? <Text variant="label">{eyebrow}</Text> : null}
                <View ref={titleRef} accessible role="heading" aria-level={2} tabIndex={-1}>
                  <Text variant="title">{title}</Text>
                </View>
                {subtitle ? <Text variant="supporting">{subtitle}</Text> : null}
              </View>
              {headerAction}
              <IconButton icon="close" label="Close" variant="filled" onPress={onClose} />
            </View>
            {props.children}
            <View style={{ height: insets.bottom + 4 }} />
          </SheetDialog>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
