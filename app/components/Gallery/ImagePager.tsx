import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import type { GalleryImage } from "../../types/speciesImages";

interface ImagePagerProps {
  images: readonly GalleryImage[];
  initialIndex?: number;
  renderImage(image: GalleryImage, index: number): ReactElement;
  onIndexChange(index: number): void;
}

/** Swipeable pages as wide as the window and as high as the parent. */
export function ImagePager({ images, initialIndex = 0, renderImage, onIndexChange }: ImagePagerProps) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  return (
    <FlatList
      horizontal
      pagingEnabled
      data={images}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_images, index) => ({ index, length: width, offset: width * index })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item, index }) => <View style={{ width, height }}>{renderImage(item, index)}</View>}
      style={styles.pager}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
