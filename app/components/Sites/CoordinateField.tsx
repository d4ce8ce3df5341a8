import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { formatLatitude, formatLongitude } from "../../domain/Geo/formatGeo";
import { COORDINATE_AXES, parseCoordinate, type CoordinateAxis } from "../../domain/Geo/parseCoordinate";
import type { SiteFormControl } from "../../hooks/Sites/useSiteForm";
import { Button } from "../Common/Button";
import { Row } from "../Common/Row";
import { TextField } from "../Common/TextField";

interface CoordinateFieldProps {
  control: SiteFormControl;
  axis: CoordinateAxis;
}

const HEMISPHERE_LABELS = { S: "Yes, south", N: "No, north", W: "Yes, west", E: "No, east" };
const AXIS_FORMATTERS = { lat: formatLatitude, lon: formatLongitude };

export function CoordinateField({ control, axis }: CoordinateFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: axis });
  const { name, example, negative, positive } = COORDINATE_AXES[axis];
  const result = parseCoordinate(value, axis);

  return (
    <>
      <TextField
        ref={ref}
        label={name}
        annotation={result.problem ? undefined : AXIS_FORMATTERS[axis](result.degrees)}
        placeholder={example}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        error={error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {error && result.problem === "missingHemisphere" && (
        <Row isWrapping>
          {[negative, positive].map((hemisphere) => (
            <Button
              key={hemisphere}
              label={HEMISPHERE_LABELS[hemisphere]}
              variant={hemisphere === negative ? "outlined" : "neutral"}
              onPress={() => onChange(`${value.trim()} ${hemisphere}`)}
              style={styles.button}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
