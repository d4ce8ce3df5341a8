import { useState } from "react";
import { Button, Pressable, StyleSheet, Switch, Text, View } from "react-native";
import { STANDARD_THEME } from "../../app/constants/theme";
import { DAY_MS, MINUTE_MS } from "../../app/constants/units";
import { TEST_GUIDE_PIN } from "../fixtures/guidePin";
import type { DevActions } from "./createDevActions";

interface DevControlsProps {
  actions: DevActions;
}

interface FaultSwitchProps {
  label: string;
  onChange(isOn: boolean): void;
}

/** A tab at the left edge that opens the development controls. */
export function DevControls({ actions }: DevControlsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const commands = [
    { title: "Load sample voyage", runAction: actions.loadSampleVoyage },
    { title: "Add duplicate sightings", runAction: actions.addDuplicateSightings },
    { title: `Unlock guide (PIN ${TEST_GUIDE_PIN})`, runAction: actions.unlockGuideMode },
    { title: "Advance 31 minutes", runAction: () => actions.advanceClock(31 * MINUTE_MS) },
    { title: "Advance 1 day", runAction: () => actions.advanceClock(DAY_MS) },
  ];

  function runCommand(runAction: () => void) {
    setIsOpen(false);
    runAction();
  }

  return (
    <View testID="dev-controls" style={styles.container}>
      <View style={[styles.panel, !isOpen && styles.hidden]}>
        {commands.map(({ title, runAction }) => (
          <Button key={title} title={title} color={colors.primary} onPress={() => runCommand(runAction)} />
        ))}
        <FaultSwitch label="Deny permissions" onChange={actions.setPermissionsDenied} />
        <FaultSwitch label="Fill the disk" onChange={actions.setDiskFull} />
        <FaultSwitch label="Lose GPS" onChange={actions.setGpsLost} />
      </View>
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={[styles.text, styles.tabText]}>{"D\nE\nV"}</Text>
      </Pressable>
    </View>
  );
}

function FaultSwitch({ label, onChange }: FaultSwitchProps) {
  const [isOn, setIsOn] = useState(false);

  function toggleFault(value: boolean) {
    setIsOn(value);
    onChange(value);
  }

  return (
    <View style={styles.switchRow}>
      <Text style={styles.text}>{label}</Text>
      <Switch aria-label={label} value={isOn} onValueChange={toggleFault} />
    </View>
  );
}

const { colors } = STANDARD_THEME;

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, top: "35%", flexDirection: "row", alignItems: "flex-start" },
  panel: { gap: 10, padding: 14, borderBottomRightRadius: 12, backgroundColor: colors.dark },
  hidden: { display: "none" },
  tab: {
    width: 14,
    paddingVertical: 10,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.dark,
  },
  text: { color: colors.onFill },
  tabText: { fontSize: 9, textAlign: "center" },
  switchRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
