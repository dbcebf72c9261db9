import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import flagSources from '../../assets/flags/flags.json';
import { createThemedStyles } from '../theme';
import { Row } from './Stack';

const FLAG_TREES = Object.fromEntries(
  Object.entries(flagSources).map(([country, source]) => [country, parse(source)]),
);

const FLAG_HEIGHTS = { small: 12, medium: 18, large: 34 };
const FLAG_ASPECT_RATIO = 1.5;

const CURRENCY_COUNTRIES = {
  TRY: 'TR',
  AZN: 'AZ',
  KZT: 'KZ',
  UZS: 'UZ',
  KGS: 'KG',
  TMT: 'TM',
  RUB: 'RU',
  EUR: 'EU',
  USD: 'US',
};

/** These flags carry their emblem at the hoist, which a centred round crop would cut off. */
const HOIST_ALIGNED_COUNTRIES = ['UZ', 'TM', 'US'];

/**
 * The flag of a country or of a currency's issuer. Screen readers skip it unless it has a `label`.
 *
 * @param {object} props
 * @param {keyof typeof flagSources} [props.country]
 * @param {keyof typeof CURRENCY_COUNTRIES} [props.currency]
 * @param {keyof typeof FLAG_HEIGHTS} [props.size]
 * @param {boolean} [props.round]
 * @param {string} [props.label]
 */
export function Flag({ country, currency, size = 'small', round = false, label }) {
  const styles = useStyles();
  const code = country ?? CURRENCY_COUNTRIES[currency];
  const height = FLAG_HEIGHTS[size];
  const width = round ? height : height * FLAG_ASPECT_RATIO;
  const alignment = HOIST_ALIGNED_COUNTRIES.includes(code) ? 'xMinYMid' : 'xMidYMid';
  const borderRadius = round ? height / 2 : height / 6;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, { width, height, borderRadius }]}
    >
      <SvgAst
        ast={FLAG_TREES[code]}
        override={{ width, height, preserveAspectRatio: `${alignment} slice` }}
      />
    </View>
  );
}

/** The flags of `countries`, each named for screen readers. */
export function FlagRow({ countries, size }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      {countries.map(country => (
        <Flag
          key={country}
          country={country}
          size={size}
          label={t(`reference.countries.${country}`)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', boxShadow: `0 0 0 0.5px ${colors.border}` },
}));
