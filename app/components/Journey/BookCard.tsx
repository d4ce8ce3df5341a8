import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import coverAsset from "../../../assets/images/hero.webp";
import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import type { Theme } from "../../constants/theme";
import { SPECIES_IMAGES } from "../../content/speciesImages";
import { useServices } from "../../contexts/AppContext";
import { hasDayRecords } from "../../domain/Book/hasDayRecords";
import { getDailyPhotoLimit, MAX_BOOK_PHOTO_COUNT } from "../../domain/Book/selectBookPhotos";
import { useCancellableTask } from "../../hooks/Common/useCancellableTask";
import { useSetting } from "../../hooks/Common/useSetting";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { useJourney } from "../../hooks/Journey/useJourney";
import { useLandingSites } from "../../hooks/Sites/useLandingSites";
import { shareJourneyBook } from "../../services/Book/shareJourneyBook";
import type { Voyage } from "../../types/voyage";
import { formatCount } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { Row } from "../Common/Row";

interface BookCardProps {
  voyage: Voyage;
}

const FAILURE_TOAST = { title: "Couldn't make the book", message: SAVE_ERROR_MESSAGE };

export function BookCard({ voyage }: BookCardProps) {
  const services = useServices();
  const styles = useThemedStyles(createStyles);
  const journey = useJourney(voyage);
  const sites = useLandingSites();
  const units = useSetting("units");
  const source = { voyage, journey, sites, units, coverAsset, speciesImages: SPECIES_IMAGES };
  const sharing = useCancellableTask("Making your book", (task) => shareJourneyBook(services, source, task), {
    failureToast: FAILURE_TOAST,
  });
  const isEmpty = !journey.days.some(hasDayRecords);

  return (
    <Card>
      <Row gap={16}>
        <View aria-hidden style={styles.cover}>
          <Image source={coverAsset} style={styles.coverImage} />
          <AppText
            variant="overline"
            color="onFill"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.coverTitle}
          >
            {voyage.name}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="cardTitle">A PDF to print and keep</AppText>
          <AppText variant="secondary" color="textSecondary">
            Your route, each day with its photos and diary, and the species you saw.
          </AppText>
        </View>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {isEmpty
          ? "Log a sighting, write in your diary or turn on Tracking to fill its first page."
          : `It prints up to ${formatCount(getDailyPhotoLimit(journey.days), "photo")} a day, and ${MAX_BOOK_PHOTO_COUNT} in all.`}
      </AppText>
      <Button
        label="Share journey book"
        icon="share-outline"
        isDisabled={isEmpty}
        onPress={sharing.runAction}
      />
    </Card>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    cover: {
      width: 88,
      height: 124,
      borderRadius: 3,
      borderTopRightRadius: 8,
      borderBottomRightRadius: 8,
      overflow: "hidden",
      backgroundColor: theme.colors.dark,
    },
    coverImage: { height: 88 },
    coverTitle: { margin: 7, fontSize: 8, lineHeight: 11, letterSpacing: 0.3 },
    text: { flex: 1, gap: 4 },
  });
