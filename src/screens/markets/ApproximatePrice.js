import { Text } from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { convertAmount } from '../../utils';
import { useRates } from './useRates';

/**
 * An amount or a price range in the member's base currency. It renders nothing without rates, or
 * for a price that is already in that currency.
 *
 * @param {{minimum: string | null, maximum?: string | null, currency: string, compact?: boolean}} props
 *   `compact` abbreviates millions. Also takes the props of Text.
 */
export function ApproximatePrice({ minimum, maximum = null, currency, compact, ...textProps }) {
  const { baseCurrency } = useAccount();
  const { formatPriceRange } = useFormatters();
  const snapshot = useRates();
  if (!snapshot || currency === baseCurrency || !(minimum || maximum)) {
    return null;
  }
  const convertToBase = amount =>
    amount && convertAmount(amount, snapshot.rates, currency, baseCurrency);
  return (
    <Text variant="caption" color="textMuted" tabular {...textProps}>
      {formatPriceRange(convertToBase(minimum), convertToBase(maximum), baseCurrency, {
        approximate: true,
        compact,
      })}
    </Text>
  );
}
