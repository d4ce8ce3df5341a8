import { useState } from "react";

import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { getHeadcountWarnings } from "../../domain/Headcount/getHeadcountWarnings";
import type { HeadcountFormTarget } from "../../hooks/Headcount/useHeadcountForm";
import { formatCount } from "../../utils/formatText";
import { Banner } from "../Common/Banner";
import { DisclosureCard } from "../Common/DisclosureCard";
import { HeadcountCard } from "./HeadcountCard";
import { HeadcountEntryModal } from "./HeadcountEntryModal";
import { HeadcountEntryRow } from "./HeadcountEntryRow";

interface HeadcountSectionProps {
  checklist: LandingChecklist;
}

export function HeadcountSection({ checklist }: HeadcountSectionProps) {
  const { run, headcount, site, isCompleted } = checklist;
  const [formTarget, setFormTarget] = useState<HeadcountFormTarget | null>(null);
  return (
    <>
      <HeadcountCard
        status={checklist}
        onAddEntry={(direction) => setFormTarget({ runId: run.id, direction })}
      />
      {getHeadcountWarnings(headcount, site).map(({ kind, title, message }) => (
        <Banner key={kind} icon="warning" title={title} message={message} />
      ))}
      {headcount.entries.length > 0 && (
        <DisclosureCard
          icon="boat"
          title={`${formatCount(headcount.entries.length, "boat")} recorded`}
          isInitiallyExpanded={false}
        >
          {headcount.entries.map((entry) => (
            <HeadcountEntryRow
              key={entry.id}
              entry={entry}
              isReadOnly={isCompleted}
              onPress={() => setFormTarget({ runId: run.id, direction: entry.direction, entry })}
            />
          ))}
        </DisclosureCard>
      )}
      {formTarget && <HeadcountEntryModal target={formTarget} onClose={() => setFormTarget(null)} />}
    </>
  );
}
