import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Photo, Text, Touchable, useImageViewer } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';
import { getCardAspectRatio } from './media';

const TILE_GAP = 2;
const MAX_TILE_COUNT = 4;
const GRID_ASPECT_RATIO = 4 / 3;

/** The photo indexes of each column, by the number of tiles. */
const COLUMNS_BY_TILE_COUNT = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

function PhotoTile({ photos, index }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const showImages = useImageViewer();
  // A thumbnail is too small for the whole width of a card.
  const uri = photos.length === 1 ? photos[0].url : photos[index].thumbnailUrl;
  const hiddenCount = index === MAX_TILE_COUNT - 1 ? photos.length - MAX_TILE_COUNT : 0;
  return (
    <Touchable
      aria-label={t('common.photos.position', { position: index + 1, total: photos.length })}
      onPress={() => showImages(photos, index)}
      style={styles.tile}
    >
      <Photo uri={uri} style={StyleSheet.absoluteFill} />
      {hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.hiddenCount]}>
          <Text variant="title" color="white">{`+${hiddenCount}`}</Text>
        </View>
      )}
    </Touchable>
  );
}

/** Up to four tiles that open the viewer. Renders nothing without photos. */
export function PhotoGrid({ photos }) {
  const styles = useStyles();
  if (photos.length === 0) {
    return null;
  }
  const columns = COLUMNS_BY_TILE_COUNT[Math.min(photos.length, MAX_TILE_COUNT)];
  const aspectRatio = photos.length === 1 ? getCardAspectRatio(photos[0]) : GRID_ASPECT_RATIO;
  return (
    <View style={[styles.grid, { aspectRatio }]}>
      {columns.map(indexes => (
        <View key={indexes[0]} style={styles.column}>
          {indexes.map(index => (
            <PhotoTile key={index} photos={photos} index={index} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', gap: TILE_GAP, borderRadius: radii.control, overflow: 'hidden' },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1 },
  hiddenCount: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
