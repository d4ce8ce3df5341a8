import { StyleSheet } from "react-native";
import { getSightingName } from "../../content/speciesCatalog";
import { useServices } from "../../contexts/AppContext";
import type { JourneyDay } from "../../domain/Journey/buildJourney";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { getPhotoUri } from "../../services/Photos/photoFiles";
import type { Sighting } from "../../types/sighting";
import { formatNumber } from "../../utils/formatText";
import { Photo } from "../Gallery/Photo";
import { SpeciesImage } from "../Species/SpeciesImage";
import { PictureGrid, type GridPicture } from "./PictureGrid";

interface DayPicturesProps {
  day: JourneyDay;
  onListSightings(sightings: Sighting[]): void;
}

/** The day's photos, and its tally of species. */
export function DayPictures({ day: { date, sightings, tally }, onListSightings }: DayPicturesProps) {
  const navigation = useAppNavigation();
  const { fileStorage } = useServices();

  const photos = sightings.flatMap((sighting) =>
    sighting.photos.map((photoName, initialIndex): GridPicture => {
      const uri = getPhotoUri(fileStorage, sighting.voyageId, photoName);
      return {
        key: photoName,
        label: `Photo of ${getSightingName(sighting)}`,
        picture: <Photo isSmall source={{ uri }} style={StyleSheet.absoluteFill} />,
        onPress: () => navigation.navigate("Gallery", { sightingId: sighting.id, initialIndex }),
      };
    }),
  );

  const tallyPictures = [...tally.species, { speciesId: undefined, count: tally.unknownAnimalCount }]
    .filter(({ count }) => count > 0)
    .map(({ speciesId, count }): GridPicture => ({
      key: speciesId ?? "unknown",
      label: `${getSightingName({ speciesId })} × ${formatNumber(count)}`,
      picture: <SpeciesImage isThumbnail speciesId={speciesId} style={StyleSheet.absoluteFill} />,
      caption: `×\u200a${formatNumber(count)}`,
      onPress: () => onListSightings(sightings.filter((sighting) => sighting.speciesId === speciesId)),
    }));

  return (
    <>
      <PictureGrid date={date} subject="photos" pictures={photos} />
      <PictureGrid date={date} subject="species" pictures={tallyPictures} />
    </>
  );
}
