import { buildSighting } from "../../../tests/helpers/factories";
import { addDays } from "../Time/calendar";
import { getDailyPhotoLimit, listDayPhotos, selectBookPhotos } from "./selectBookPhotos";

/** A photo's name is "dayIndex.photoIndex". */
function buildDays(dayCount, photoCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    date: addDays("2027-01-05", dayIndex),
    sightings: Array.from({ length: photoCount }, (_, index) =>
      buildSighting({ photos: [`${dayIndex}.${index}`] }),
    ).reverse(),
  }));
}

function getPhotoName({ photoName }) {
  return photoName;
}

function selectPhotoNames(days, storedNames = days.flatMap(listDayPhotos).map(getPhotoName)) {
  return selectBookPhotos(days, new Set(storedNames)).map(getPhotoName);
}

describe("selectBookPhotos", () => {
  it("selects every photo of a day within the limit, earliest first", () => {
    expect(selectPhotoNames(buildDays(1, 3))).toEqual(["0.0", "0.1", "0.2"]);
  });

  it("spreads six photos across a day that has more", () => {
    expect(selectPhotoNames(buildDays(1, 18))).toEqual(["0.0", "0.3", "0.6", "0.9", "0.12", "0.15"]);
  });

  it("skips a photo whose file is missing", () => {
    expect(selectPhotoNames(buildDays(1, 3), ["0.1"])).toEqual(["0.1"]);
  });

  it("selects at most 120 photos however long the voyage is", () => {
    expect(selectPhotoNames(buildDays(150, 2))).toHaveLength(120);
  });
});

describe("getDailyPhotoLimit", () => {
  it("lowers the limit until the book has at most 120 photos", () => {
    expect(getDailyPhotoLimit(buildDays(30, 10))).toBe(4);
  });
});
