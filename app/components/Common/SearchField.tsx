import { StyleSheet } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row gap={10} style={styles.frame}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="placeholder"
          onPress={() => onChangeText("")}
        />
      )}
    </Row>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: {
      paddingLeft: 14,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: theme.colors.divider,
      backgroundColor: theme.colors.card,
      ...theme.elevation,
    },
    input: { flex: 1, minHeight: TOUCH_TARGETS.standard },
  });
