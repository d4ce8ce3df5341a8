import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { QUESTION_TEXTS } from "../../content/identificationQuestions";
import { isBreedingNearby, isOutOfRange } from "../../domain/Identification/localOccurrence";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useOpenSightingForm } from "../../hooks/Sightings/useOpenSightingForm";
import type { Locality, SpeciesMatch } from "../../types/identification";
import { splitLines } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { Chip } from "../Common/Chip";
import { Icon } from "../Common/Icon";
import { Row } from "../Common/Row";
import { TextList } from "../Common/TextList";
import { Touchable } from "../Common/Touchable";
import { SpeciesImage } from "../Species/SpeciesImage";

interface MatchCardProps {
  match: SpeciesMatch;
  locality: Locality;
  isBest: boolean;
}

const TIP_COUNT = 2;

export function MatchCard({ match: { species, mismatches }, locality, isBest }: MatchCardProps) {
  const navigation = useAppNavigation();
  const openSightingForm = useOpenSightingForm();
  return (
    <Card isFlush>
      <Touchable
        aria-label={species.commonName}
        accessibilityHint="Opens its pictures and field notes"
        onPress={() => navigation.navigate("SpeciesDetail", { speciesId: species.id })}
      >
        <SpeciesImage speciesId={species.id} style={styles.picture} />
        <Row style={styles.heading}>
          <View style={styles.names}>
            <AppText variant="statistic">{species.commonName}</AppText>
            <AppText variant="secondary" color="textSecondary" isItalic>
              {species.scientificName}
            </AppText>
          </View>
          <Icon name="chevron-forward" color="placeholder" />
        </Row>
      </Touchable>
      <View style={styles.body}>
        <Row gap={6} isWrapping>
          {isBest && <Chip label="Best match" icon="star" tone="success" />}
          {isBreedingNearby(species, locality) && <Chip label="Breeds nearby" icon="egg" tone="secondary" />}
          {isOutOfRange(species, locality) && (
            <Chip label="Not expected here" icon="alert-circle" tone="warning" />
          )}
          {mismatches.map((questionId) => (
            <Chip key={questionId} label={`Different ${QUESTION_TEXTS[questionId].topic}`} tone="neutral" />
          ))}
        </Row>
        <TextList lines={splitLines(species.idTips).slice(0, TIP_COUNT)} />
        <Button
          label="Log sighting"
          accessibleLabel={`Log sighting: ${species.commonName}`}
          icon="add-circle"
          variant={isBest ? "filled" : "outlined"}
          onPress={() => openSightingForm(species.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 210 },
  heading: { paddingHorizontal: SPACING.card, paddingTop: SPACING.gap },
  names: { flex: 1 },
  body: { gap: SPACING.gap, padding: SPACING.card, paddingTop: 8 },
});
