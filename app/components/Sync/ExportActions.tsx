import { useState } from "react";

import { useServices } from "../../contexts/AppContext";
import type { ExportPart } from "../../domain/Sync/planExportParts";
import { useCancellableTask } from "../../hooks/Common/useCancellableTask";
import { shareExportPart } from "../../services/Sync/exportArchive";
import { formatByteCount, joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";

interface ExportActionsProps {
  label: string;
  /** Null while the export is being planned. */
  parts: readonly ExportPart[] | null;
}

/** One button per file, because a share sheet takes one file. */
export function ExportActions({ label, parts }: ExportActionsProps) {
  const services = useServices();
  const [sharedParts, setSharedParts] = useState<readonly ExportPart[]>([]);
  const sharing = useCancellableTask("Preparing the file", async (task, part: ExportPart) => {
    await shareExportPart(services, part, task);
    setSharedParts((previousParts) => [...previousParts, part]);
  });

  if (!parts || parts.length === 1) {
    const part = parts?.[0];
    return (
      <Button
        label={label}
        icon="share-outline"
        isBusy={!part}
        onPress={() => part && sharing.runAction(part)}
      />
    );
  }

  const nextPart = parts.find((part) => !sharedParts.includes(part));
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        With its photos, this makes {parts.length} files. Share every one; they can be imported in any order.
      </AppText>
      {parts.map((part) => (
        <Button
          key={part.number}
          label={joinParts(`Share part ${part.number}`, formatByteCount(part.estimatedByteCount))}
          icon={sharedParts.includes(part) ? "checkmark-circle" : "share-outline"}
          variant={part === nextPart ? "filled" : "neutral"}
          onPress={() => sharing.runAction(part)}
        />
      ))}
    </>
  );
}
