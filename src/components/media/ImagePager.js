import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

/**
 * Pages horizontally through `images`, each as large as the pager.
 *
 * @param {object} props Also takes the props of FlatList.
 * @param {{url: string}[]} props.images
 * @param {(image: object, index: number, size: {width: number, height: number}) => object} props.renderImage
 * @param {(index: number) => void} props.onIndexChange
 */
export function ImagePager({ images, renderImage, onIndexChange, ...listProps }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one can be measured as empty.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      {size && (
        <FlatList
          data={images}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
          renderItem={({ item, index }) => renderImage(item, index, size)}
          scrollEventThrottle={32}
          onScroll={event =>
            onIndexChange(Math.round(event.nativeEvent.contentOffset.x / size.width))
          }
          {...listProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
