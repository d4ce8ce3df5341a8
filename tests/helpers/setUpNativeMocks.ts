import { configure } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

// Reanimated warns about a scroll view that has no native tag.
ScrollView.prototype.getScrollableNode = () => 1;

// FlashList renders only what fits its measured size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 100 }),
}));

for (const pickerName of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${pickerName}`, () => ({
    __esModule: true,
    default: { open: () => new Promise(jest.fn()), dismiss: async () => true },
  }));
}
