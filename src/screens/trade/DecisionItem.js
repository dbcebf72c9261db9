import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components';
import { radii, tones, useTheme } from '../../theme';
import { useAuthorFormatter } from './RevisionItem';
import { TimelineItem } from './TimelineItem';

const MARKER_SIZE = 32;

const APPEARANCES = {
  accepted: { icon: 'handshake-outline', tone: 'success' },
  rejected: { icon: 'close', tone: 'error' },
  withdrawn: { icon: 'undo', tone: 'neutral' },
  awarded_elsewhere: { icon: 'close', tone: 'neutral' },
};

/** The end of the thread. A decision without an author is shown in the name of its company. */
export function DecisionItem({ offer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatAuthor = useAuthorFormatter();
  const { kind, author, at } = offer.decision;
  const { icon, tone } = APPEARANCES[kind];
  const { foreground, background } = tones[tone];
  const company = kind === 'withdrawn' ? offer.supplier : offer.request.company;
  return (
    <TimelineItem
      testID="decision"
      marker={
        <View style={[styles.marker, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size="small" color={foreground} />
        </View>
      }
      heading={author ? formatAuthor(author) : company.name}
      at={at}
      isLast
    >
      <Text weight="bold" color={foreground}>
        {t(`trade.decisions.${kind}`, { n: offer.revisionCount })}
      </Text>
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
