import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { useDraftPhotos } from "../../hooks/Sightings/useDraftPhotos";
import { MAX_PHOTO_COUNT } from "../../types/sighting";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { FormField } from "../Common/FormField";
import { IconButton } from "../Common/IconButton";
import { Row } from "../Common/Row";
import { SightingPhoto } from "./SightingPhoto";

interface PhotosFieldProps {
  draftPhotos: ReturnType<typeof useDraftPhotos>;
}

const PHOTO_SIZE = 102;
const ADD_ERROR = "Couldn't add that photo. Your phone's storage may be full.";

export function PhotosField({ draftPhotos }: PhotosFieldProps) {
  const { colors } = useTheme();
  const { photos, isDenied, isAdding, hasFailed, takePhoto, choosePhotos, removePhoto } = draftPhotos;
  return (
    <FormField
      label="Photos"
      annotation={`${photos.length} of ${MAX_PHOTO_COUNT}`}
      error={hasFailed ? ADD_ERROR : undefined}
    >
      {(photos.length > 0 || isAdding) && (
        <Row gap={8} isWrapping>
          {photos.map((photoName, index) => (
            <View key={photoName}>
              <SightingPhoto photoName={photoName} size={PHOTO_SIZE} />
              <View style={styles.removeButton}>
                <IconButton
                  icon="close"
                  label={`Remove photo ${index + 1}`}
                  variant="disc"
                  color="text"
                  onPress={() => removePhoto(photoName)}
                />
              </View>
            </View>
          ))}
          {isAdding && (
            <ActivityIndicator aria-label="Adding photo" color={colors.primary} style={styles.progress} />
          )}
        </Row>
      )}
      {photos.length < MAX_PHOTO_COUNT && (
        <Row gap={8}>
          <Button label="Camera" icon="camera" variant="outlined" onPress={takePhoto} style={styles.source} />
          <Button
            label="Library"
            icon="images"
            variant="outlined"
            onPress={choosePhotos}
            style={styles.source}
          />
        </Row>
      )}
      {isDenied && (
        <Banner
          icon="camera"
          title="No access to photos or the camera"
          message="You can still save this sighting. To add photos, allow access in your phone's Settings."
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: "absolute", top: 0, right: 0 },
  progress: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  source: { flex: 1 },
});
