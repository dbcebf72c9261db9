import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, getHitSlop, ListRow, Sheet, Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks';
import { spacing } from '../../theme';

const BADGE_HEIGHT = 22;
const ICON_BY_CHECK = { documents: 'file-document-check-outline', taxNumber: 'bank-check' };

/** The badge of a verified company. A tap says what was checked and when. */
export function VerifiedBadge({ company }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('verification.badge.label');
  return (
    <>
      <Touchable
        aria-label={label}
        hitSlop={getHitSlop(BADGE_HEIGHT)}
        onPress={() => setIsOpen(true)}
        style={styles.badge}
      >
        <Badge icon="check-decagram" tone="info" label={label} />
      </Touchable>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Text>
          {t('verification.badge.checkedOn', {
            name: company.name,
            date: formatDate(company.verifiedAt, { withYear: true }),
          })}
        </Text>
        {Object.entries(ICON_BY_CHECK).map(([check, icon]) => (
          <ListRow
            key={check}
            icon={icon}
            tone="info"
            padded={false}
            title={t(`verification.badge.checks.${check}.title`)}
            subtitle={t(`verification.badge.checks.${check}.message`)}
          />
        ))}
        <Text variant="secondary" color="textMuted">
          {t('verification.badge.limits')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, marginBottom: spacing.xs },
});
