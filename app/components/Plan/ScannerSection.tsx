import { useState, type ReactNode } from "react";

import { useDeviceComponents } from "../../contexts/AppContext";
import type { PlanFrame } from "../../domain/Plan/planFrames";
import type { CameraProblem } from "../../types/deviceComponents";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";
import { OpenSettingsButton } from "../Common/OpenSettingsButton";
import { ScanProgress } from "./ScanProgress";
import { Viewfinder } from "./Viewfinder";

interface ScannerSectionProps {
  frames: readonly PlanFrame[];
  hasForeignCode: boolean;
  onScan(text: string): void;
}

export function ScannerSection({ frames, hasForeignCode, onScan }: ScannerSectionProps) {
  const { QrScanner } = useDeviceComponents();
  const [attemptCount, setAttemptCount] = useState(0);
  const retryCamera = () => setAttemptCount(attemptCount + 1);

  function renderPreview(preview: ReactNode) {
    return (
      <>
        <Viewfinder preview={preview} />
        {hasForeignCode && (
          <Banner
            title="That isn't an Iceblink plan"
            message="Look for the code that your guide shows or prints."
          />
        )}
        <ScanProgress frames={frames} />
      </>
    );
  }

  function renderProblem(problem: CameraProblem) {
    if (problem === "failed") {
      return (
        <ErrorState
          title="The camera didn't start"
          message="Close other apps that use the camera, then try again."
          onRetry={retryCamera}
        />
      );
    }
    return (
      <EmptyState
        speciesId="adelie-penguin"
        title="Camera access is off"
        message="Allow Iceblink to use the camera, or ask your guide for a file to import under Sync."
      >
        <Button label="Try again" icon="camera" onPress={retryCamera} />
        <OpenSettingsButton />
      </EmptyState>
    );
  }

  return (
    <QrScanner
      key={attemptCount}
      renderPreview={renderPreview}
      renderProblem={renderProblem}
      onScan={onScan}
    />
  );
}
