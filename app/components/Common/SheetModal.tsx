import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useEffect, type ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useOverlays } from "../../contexts/OverlayContext";
import { useSheetRegistration } from "../../contexts/SheetContext";
import { useBackButton } from "../../hooks/Common/useBackButton";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { DISCARD_CONFIRMATION } from "../../hooks/Common/useDiscardGuard";
import { useLayoutSize } from "../../hooks/Common/useLayoutSize";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface SheetModalProps {
  title: string;
  /** A sheet of fixed height whose children scroll themselves, such as a list. Otherwise it fits its content. */
  isFullHeight?: boolean;
  /** Makes closing ask for confirmation. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
  onClose(): void;
}

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
/** When the keyboard shrinks its container, BottomSheet ignores a new position of 0 and stays behind the keyboard. */
const MIN_SHEET_POSITION = 2;

/**
 * A bottom sheet that is open while it is mounted. Unmount it before navigating. Its children render in a
 * portal, one update behind their parent, so a text input's state must live in a child or in react-hook-form.
 */
export function SheetModal({ title, isFullHeight, hasUnsavedInput, children, onClose }: SheetModalProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { confirmAction } = useOverlays();
  const registerSheet = useSheetRegistration();
  const { size, onLayout } = useLayoutSize();
  const topInset = insets.top + SPACING.gap;

  async function requestClose() {
    if (!hasUnsavedInput || (await confirmAction(DISCARD_CONFIRMATION))) onClose();
  }

  useBackButton(requestClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);

  const header = (
    <Row style={styles.header}>
      <AppText role="heading" variant="statistic" style={styles.fill}>
        {title}
      </AppText>
      <IconButton icon="close" label="Close" variant="disc" color="textSecondary" onPress={requestClose} />
    </Row>
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={requestClose}
        onLayout={onLayout}
        style={styles.backdrop}
      >
        <Pressable accessible={false} onPress={requestClose} style={styles.fill} />
        <BottomSheet
          accessible={false}
          topInset={topInset}
          maxDynamicContentSize={size ? size.height - topInset - MIN_SHEET_POSITION : undefined}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFullHeight}
          enableContentPanningGesture={false}
          enablePanDownToClose={!hasUnsavedInput}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          {isFullHeight ? (
            <View style={styles.fill}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {header}
              <View style={[styles.content, bottomPadding]}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Portal>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { position: "absolute", inset: 0, backgroundColor: theme.colors.backdrop },
    background: {
      borderRadius: 0,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: theme.colors.card,
    },
    handle: { width: 40, height: 4, backgroundColor: theme.colors.border },
    header: { paddingLeft: SPACING.section, paddingRight: SPACING.gap, paddingBottom: 8 },
    content: { gap: SPACING.gutter, paddingHorizontal: SPACING.section, paddingTop: 4 },
  });
