import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState, StyleSheet } from "react-native";

import type { QrScannerProps } from "../types/deviceComponents";

export function NativeQrScanner({ renderPreview, renderProblem, onScan }: QrScannerProps) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountFailed, setHasMountFailed] = useState(false);

  // The user can grant the permission in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (hasMountFailed) return renderProblem("failed");
  if (!permission) return renderPreview(null);
  if (!permission.granted) return renderProblem("denied");
  return renderPreview(
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => setHasMountFailed(true)}
      style={StyleSheet.absoluteFill}
    />,
  );
}
