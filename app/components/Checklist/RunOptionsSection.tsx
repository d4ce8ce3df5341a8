import { CHECKLIST_TEMPLATES } from "../../content/checklistTemplates";
import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import type { LandingChecklist } from "../../domain/Checklist/landingChecklists";
import { useActionContext } from "../../hooks/Common/useActionContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { changeRunTemplate, deleteChecklistRun } from "../../stores/Checklist/checklistActions";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { FormField } from "../Common/FormField";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { OptionPills } from "../Common/OptionPills";

interface RunOptionsSectionProps {
  checklist: LandingChecklist;
}

const TEMPLATE_OPTIONS = CHECKLIST_TEMPLATES.map(({ id, name }) => ({ value: id, label: name }));

const DELETE_CONFIRMATION: Confirmation = {
  title: "Delete this checklist?",
  message: "Its ticks and headcount will be removed. The schedule isn't changed. This can't be undone.",
  confirmLabel: "Delete",
  isDestructive: true,
};

export function RunOptionsSection({ checklist }: RunOptionsSectionProps) {
  const { run, site, isCompleted, tickedCount, skippedCount } = checklist;
  const navigation = useAppNavigation();
  const context = useActionContext();
  const { confirmAction } = useOverlays();

  const templateChange = useAsyncAction(async (templateId: string) => {
    const template = CHECKLIST_TEMPLATES.find(({ id }) => id === templateId);
    if (template) await changeRunTemplate(context, run.id, template);
  });

  const deletion = useAsyncAction(async () => {
    if (!(await confirmAction(DELETE_CONFIRMATION))) return;
    await deleteChecklistRun(context, run.id);
    navigation.goBack();
  });

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        These checks are a memory aid, model-written from published rules. Your permit and the current site
        guideline come first.
      </AppText>
      {!isCompleted && tickedCount + skippedCount === 0 && (
        <Card>
          <FormField label="Template" hint="You can change it until the first tick.">
            <OptionPills
              isWrapping
              options={TEMPLATE_OPTIONS}
              value={run.templateId}
              onChange={templateChange.runAction}
            />
          </FormField>
        </Card>
      )}
      {site && (
        <ListCard>
          <ListRow
            icon="location"
            tone="secondary"
            title="Site rules and hazards"
            subtitle={site.name}
            onPress={() => navigation.navigate("LandingSiteDetail", { siteId: site.id })}
          />
        </ListCard>
      )}
      {!isCompleted && (
        <Button label="Delete checklist" icon="trash" variant="dangerOutlined" onPress={deletion.runAction} />
      )}
    </>
  );
}
