import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, spacing, tones, useTheme } from '../theme';
import { getInitials } from '../utils';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Row } from './Stack';
import { Text } from './Text';

const AVATAR_SIZES = { tiny: 28, small: 32, medium: 44, large: 52, xlarge: 80, huge: 120 };
const AVATAR_TONES = ['primary', 'secondary', 'info', 'success', 'warning'];
const RING_WIDTH = 3;

function getTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return tones[AVATAR_TONES[checksum % AVATAR_TONES.length]];
}

/**
 * A photo, or initials on a tint that follows from the name. Without a name it shows a silhouette.
 *
 * @param {object} props
 * @param {string | null} props.name
 * @param {string | null} [props.uri]
 * @param {keyof typeof AVATAR_SIZES} [props.size]
 * @param {'round'|'square'} [props.shape] Round for a member, square for a company or organisation.
 * @param {boolean} [props.ringed] A ring in the surface colour, for use over a cover.
 */
export function Avatar({ name, uri, size = 'medium', shape = 'round', ringed = false, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const side = AVATAR_SIZES[size];
  const borderRadius = shape === 'round' ? side / 2 : side * 0.27;
  const tone = name ? getTone(name) : tones.neutral;
  const fontSize = Math.max(11, Math.round(side * 0.34));

  const fallback = name ? (
    <Text
      weight="bold"
      color={tone.foreground}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {getInitials(name, i18n.language)}
    </Text>
  ) : (
    <Icon
      name={shape === 'round' ? 'account-outline' : 'domain'}
      size={side > AVATAR_SIZES.large ? 'huge' : 'medium'}
      color={tone.foreground}
    />
  );

  return (
    <View
      aria-hidden
      style={[
        ringed && [
          styles.ring,
          { width: side + 2 * RING_WIDTH, borderRadius: borderRadius + RING_WIDTH },
        ],
        style,
      ]}
    >
      <Photo
        uri={uri}
        fallback={fallback}
        style={{
          width: side,
          height: side,
          borderRadius,
          backgroundColor: colors[tone.background],
        }}
      />
    </View>
  );
}

/**
 * Overlapping small avatars.
 *
 * @param {{avatars: {name: string, uri?: string | null}[]}} props
 */
export function AvatarGroup({ avatars }) {
  const styles = useStyles();
  return (
    <Row gap="none">
      {avatars.map(({ name, uri }, index) => (
        <Avatar
          key={index}
          name={name}
          uri={uri}
          size="tiny"
          ringed
          style={index > 0 && styles.overlap}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: RING_WIDTH, backgroundColor: colors.surface },
  overlap: { marginLeft: -spacing.sm },
}));
