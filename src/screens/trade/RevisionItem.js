import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Row, Stack, Text } from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { joinParts } from '../../utils';
import { TranslatedText } from '../translation/TranslatedText';
import { calculatePriceChange, compareTerms } from './revisionChanges';
import { TimelineItem } from './TimelineItem';

/** Returns `formatAuthor(member)`, which gives "You" for the reader. */
export function useAuthorFormatter() {
  const { t } = useTranslation();
  const { id } = useAccount();
  const { formatMemberName } = useFormatters();
  return member => (member.id === id ? t('trade.thread.you') : formatMemberName(member));
}

function PreviousValue({ text, ...textProps }) {
  const { t } = useTranslation();
  return (
    <Text aria-label={t('trade.thread.was', { value: text })} style={styles.struck} {...textProps}>
      {text}
    </Text>
  );
}

/** A term inside a line of text: a changed one is bold, after its previous value struck through. */
function Term({ text, previousText }) {
  if (previousText === null) {
    return text;
  }
  return (
    <>
      {Boolean(previousText) && <PreviousValue text={previousText} />}
      {Boolean(previousText && text) && ' '}
      <Text weight="bold" color="text">
        {text}
      </Text>
    </>
  );
}

function OptionalTerm({ label, term }) {
  return term.text || term.previousText ? (
    <Text variant="secondary" color="textMuted">
      {`${label}: `}
      <Term {...term} />
    </Text>
  ) : null;
}

function PriceChangeBadge({ change, readerSide }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isLower = change.startsWith('-');
  const percent = formatPercent(isLower ? change.slice(1) : change);
  const favoursReader = isLower === (readerSide === 'buyer');
  return (
    <Row
      accessible
      aria-label={t(isLower ? 'trade.thread.priceDown' : 'trade.thread.priceUp', { percent })}
    >
      <Badge
        icon={isLower ? 'arrow-down' : 'arrow-up'}
        label={percent}
        tone={favoursReader ? 'success' : 'warning'}
      />
    </Row>
  );
}

function PriceLine({ revision, previous, offer }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const change = calculatePriceChange(revision, previous);
  return (
    <Row wrap>
      {previous && previous.currency !== revision.currency && (
        <PreviousValue
          text={formatMoney(previous.unitPrice, previous.currency)}
          color="textMuted"
        />
      )}
      <Text variant="heading" weight="extraBold" tabular>
        {formatMoney(revision.unitPrice, revision.currency)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {`/ ${t(`reference.unitSymbols.${offer.request.unit}`)}`}
      </Text>
      {change && <PriceChangeBadge change={change} readerSide={offer.side} />}
    </Row>
  );
}

/** One revision of the thread, with what it changed since `previous`. */
export function RevisionItem({ offer, revision, previous }) {
  const { t } = useTranslation();
  const formatAuthor = useAuthorFormatter();
  const terms = compareTerms(revision, previous, offer.request.unit, useFormatters());
  const { author, note, paymentTerms, hasOwnPaymentTerms } = revision;
  const isLatest = revision.n === offer.revisionCount;

  return (
    <TimelineItem
      testID={`revision-${revision.n}`}
      marker={<Avatar name={author.name} uri={author.photoUrl} size="small" />}
      heading={joinParts([revision.n, formatAuthor(author)])}
      at={revision.at}
      highlighted={isLatest && offer.isYourTurn}
      isLast={isLatest && !offer.decision}
    >
      <Stack gap="xs">
        <PriceLine revision={revision} previous={previous} offer={offer} />
        <Text variant="secondary" color="textMuted">
          <Term {...terms.quantity} />
          {' · '}
          <Term {...terms.delivery} />
          {' · '}
          <Term {...terms.leadTime} />
        </Text>
        <OptionalTerm label={t('trade.facts.payment')} term={terms.paymentTerms} />
        <OptionalTerm label={t('trade.fields.validUntil')} term={terms.validUntil} />
      </Stack>
      {Boolean(note) && <Text>{note}</Text>}
      <TranslatedText
        sourceType="revision"
        sourceId={revision.id}
        sourceLang={revision.sourceLang}
        // Payment terms that were carried over are translated on the revision that wrote them.
        texts={hasOwnPaymentTerms ? { paymentTerms, note } : { note }}
      />
    </TimelineItem>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
