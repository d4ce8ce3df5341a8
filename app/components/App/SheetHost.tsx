import { PortalProvider } from "@gorhom/portal";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SheetContext } from "../../contexts/SheetContext";

interface SheetHostProps {
  children: ReactNode;
}

/** Renders sheets over `children`, and hides those from TalkBack meanwhile: Android ignores `aria-modal`. */
export function SheetHost({ children }: SheetHostProps) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <PortalProvider>
        <View
          testID="sheet-background"
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
