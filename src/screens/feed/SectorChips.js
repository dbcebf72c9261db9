import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, IconButton, useReferenceOptions } from '../../components';
import { useAccount } from '../../hooks';

/** Chooses the feed's sector, the followed ones first. A `value` of null means all of those. */
export function SectorChips({ value, onChange, onEdit }) {
  const { t } = useTranslation();
  const { sectors: followedSectors } = useAccount();
  const sectorOptions = useReferenceOptions('sectors');
  const isFollowed = option => followedSectors.includes(option.value);
  const options = [
    { value: null, label: t('feed.sectors.mine') },
    ...sectorOptions.filter(isFollowed),
    ...sectorOptions.filter(option => !isFollowed(option)),
  ];
  return (
    <ChipRow>
      <IconButton
        icon="tune-variant"
        size="chip"
        round
        label={t('feed.sectors.edit')}
        onPress={onEdit}
      />
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
