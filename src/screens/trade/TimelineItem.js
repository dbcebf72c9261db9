import { View } from 'react-native';

import { Card, MetaText, Row, Stack, Text } from '../../components';
import { useFormatters } from '../../hooks';
import { createThemedStyles, spacing } from '../../theme';

/** A card beside the timeline's rail. `marker` sits on the rail, which continues unless `isLast`. */
export function TimelineItem({ marker, heading, at, isLast, children, ...cardProps }) {
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  return (
    <Row align="stretch">
      <Stack gap="xs" align="center">
        {marker}
        {!isLast && <View style={styles.rail} />}
      </Stack>
      <Card style={styles.card} {...cardProps}>
        <Row justify="space-between" wrap gap="xs">
          <Text variant="label" style={styles.heading}>
            {heading}
          </Text>
          <MetaText>{formatDateTime(at)}</MetaText>
        </Row>
        {children}
      </Card>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin carries the rail across the gap between two items.
  rail: { flex: 1, width: 2, marginBottom: -spacing.sm, backgroundColor: colors.border },
  card: { flex: 1, gap: spacing.sm },
  heading: { flexShrink: 1 },
}));
