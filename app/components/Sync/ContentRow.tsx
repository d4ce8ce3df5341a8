import { StyleSheet, View } from "react-native";

import { AppText } from "../Common/AppText";
import { Icon, type IconName } from "../Common/Icon";
import { Row } from "../Common/Row";

interface ContentRowProps {
  icon: IconName;
  label: string;
  detail?: string | null;
  value: string;
}

export function ContentRow({ icon, label, detail, value }: ContentRowProps) {
  return (
    <Row accessible>
      <Icon name={icon} size={18} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText isTabular variant="cardTitle">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
