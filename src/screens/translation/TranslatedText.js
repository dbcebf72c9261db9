import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useSourceTranslation } from '../../api/translation';
import { Divider, MetaText, Row, Stack, Text, TextLink } from '../../components';
import { selectIsTranslationAutomatic } from '../../store/translationSlice';

/**
 * The "Show translation" toggle and the translation, placed below a record's original text. For a
 * text in the reader's own language it renders only `trailing`.
 *
 * @param {object} props
 * @param {string} props.sourceType
 * @param {string} props.sourceId
 * @param {string} props.sourceLang
 * @param {Record<string, string | null>} props.texts The originals to translate, in display order,
 *   by the field names of the server's source. A `title` is shown in bold.
 * @param {'body'|'secondary'} [props.variant]
 * @param {string} [props.caption] Stands between the original and its translation.
 * @param {import('react').ReactNode} [props.trailing] Ends the toggle's line, such as a message's time.
 */
export function TranslatedText(props) {
  const { i18n } = useTranslation();
  const hasLetters = Object.values(props.texts).some(text => /\p{L}/u.test(text ?? ''));
  if (props.sourceLang === i18n.language || !hasLetters) {
    return props.trailing ? <Row justify="flex-end">{props.trailing}</Row> : null;
  }
  // The key resets the toggle when a list recycles the row for another record.
  return <TranslationToggle key={props.sourceId} language={i18n.language} {...props} />;
}

function TranslationToggle({ variant = 'body', caption, trailing, ...source }) {
  const isAutomatic = useSelector(selectIsTranslationAutomatic);
  const [choice, setChoice] = useState(null);
  const isShown = choice ?? isAutomatic;
  const query = useSourceTranslation(source, isShown);
  const translation = isShown ? query.currentData : undefined;

  return (
    <Stack gap="xs">
      {translation && (
        <Translation
          translation={translation}
          originals={source.texts}
          variant={variant}
          caption={caption}
        />
      )}
      <Row justify="space-between">
        <ToggleControl query={query} isShown={isShown} onToggle={() => setChoice(!isShown)} />
        {trailing}
      </Row>
    </Stack>
  );
}

function Translation({ translation, originals, variant, caption }) {
  const { t } = useTranslation();
  const fieldNames = Object.keys(originals).filter(name => translation.texts[name]);
  return (
    <>
      <Divider />
      {caption && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
      {fieldNames.map(name => (
        <Text key={name} variant={variant} weight={name === 'title' ? 'semiBold' : undefined}>
          {translation.texts[name]}
        </Text>
      ))}
      {translation.hasChangedNumbers && (
        <MetaText role="alert" icon="alert-outline" color="warning" numberOfLines={undefined}>
          {t('translation.changedNumbers')}
        </MetaText>
      )}
    </>
  );
}

function ToggleControl({ query, isShown, onToggle }) {
  const { t } = useTranslation();
  if (isShown && !query.currentData) {
    return query.isError && !query.isFetching ? (
      <Row wrap style={styles.control}>
        <MetaText icon="translate-off">{t('translation.unavailable')}</MetaText>
        <TextLink label={t('translation.retry')} color="secondary" onPress={query.refetch} />
      </Row>
    ) : (
      <MetaText icon="translate">{t('translation.translating')}</MetaText>
    );
  }
  return (
    <TextLink
      icon="translate"
      color="secondary"
      label={t(isShown ? 'translation.hide' : 'translation.show')}
      onPress={onToggle}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { flexShrink: 1 },
});
