import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/layout";
import { ScreenFooter } from "./ScreenFooter";
import { SheetModal } from "./SheetModal";

interface FormSheetProps {
  title: string;
  hasUnsavedInput?: boolean;
  footer: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A full-height sheet whose fields scroll above a fixed `footer`. */
export function FormSheet({ footer, children, ...sheetProps }: FormSheetProps) {
  return (
    <SheetModal isFullHeight {...sheetProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter, padding: SPACING.section, paddingTop: 4 },
});
