import { useTranslation } from 'react-i18next';

import { Badge, Text } from '../../components';
import { useFormatters } from '../../hooks';

const TRENDS = {
  up: { tone: 'success', color: 'success', icon: 'arrow-up' },
  down: { tone: 'error', color: 'error', icon: 'arrow-down' },
  flat: { tone: 'neutral', color: 'textMuted' },
};

/** Returns the tone, colour and icon of a change, which may be null. */
function getTrend(change) {
  if (!change) {
    return TRENDS.flat;
  }
  return change > 0 ? TRENDS.up : TRENDS.down;
}

function useChangeText(change) {
  const { formatPercent } = useFormatters();
  return change === null ? '—' : formatPercent(change, { decimals: 2, signed: true });
}

export function DailyChange({ change }) {
  return (
    <Text variant="caption" weight="semiBold" color={getTrend(change).color} tabular>
      {useChangeText(change)}
    </Text>
  );
}

export function DailyChangeBadge({ change }) {
  const { t } = useTranslation();
  const { tone, icon } = getTrend(change);
  const label = t('markets.dailyChange', { change: useChangeText(change) });
  return <Badge tone={tone} icon={icon} label={label} />;
}
