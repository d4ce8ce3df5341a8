import type { ComponentType } from "react";

import type { QrScannerProps } from "../../app/types/deviceComponents";

export function injectCameraDenial(
  QrScanner: ComponentType<QrScannerProps>,
  permissions: { isCameraDenied: boolean },
) {
  return function DeniableQrScanner(props: QrScannerProps) {
    return permissions.isCameraDenied ? props.renderProblem("denied") : <QrScanner {...props} />;
  };
}
