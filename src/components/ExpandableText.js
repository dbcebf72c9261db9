import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from './SectionHeader';
import { Stack } from './Stack';
import { Text } from './Text';

const CHARACTERS_PER_LINE = 45;

/** Estimated from the characters, because a measurement would move a list row after its layout. */
function estimateLineCount(text) {
  return text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
}

/**
 * Text that folds to `lineCount` lines when it is clearly longer, with a link to unfold it.
 *
 * @param {{children: string, lineCount?: number}} props Also takes the props of Text.
 */
export function ExpandableText({ children, lineCount = 5, ...textProps }) {
  const { t } = useTranslation();
  // The state holds the text, so that a recycled list row starts folded.
  const [expandedText, setExpandedText] = useState(null);
  const isExpanded = expandedText === children;
  const isFoldable = estimateLineCount(children) > lineCount + 1;

  return (
    <Stack gap="xs" align="flex-start">
      <Text numberOfLines={isFoldable && !isExpanded ? lineCount : undefined} {...textProps}>
        {children}
      </Text>
      {isFoldable && (
        <TextLink
          label={isExpanded ? t('common.showLess') : t('common.showMore')}
          aria-expanded={isExpanded}
          onPress={() => setExpandedText(isExpanded ? null : children)}
        />
      )}
    </Stack>
  );
}
