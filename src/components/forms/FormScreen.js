import { useMemo, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Form, FormHostContext, useFormSubmit } from './Form';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/**
 * A screen that is one form: header, scrolling fields and an action bar that stays above the
 * keyboard. It asks before discarding changes and does not submit during an upload.
 *
 * @param {object} props Also takes the props of ScreenHeader.
 * @param {import('react-hook-form').UseFormReturn} props.form Give every field a default value.
 * @param {string} props.submitLabel
 * @param {(values: object) => unknown} props.onSubmit Awaits `mutation(...).unwrap()` and
 *   navigates; a rejection is shown. It returns false when it saved nothing, as after a declined
 *   confirmation, so that the changes still count as unsaved.
 * @param {{label: string, onSubmit: (values: object) => unknown, validate?: boolean}} [props.secondaryAction]
 * @param {import('react').ReactNode} [props.summary] Above the buttons, such as a live total.
 */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  secondaryAction,
  summary,
  children,
  ...headerProps
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const [uploadCount, setUploadCount] = useState(0);
  const [lastAction, setLastAction] = useState(null);
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting, getRunningSubmission, errorMessage } = useFormSubmit(form);
  const isUploading = uploadCount > 0;

  useDiscardConfirmation(isDirty || isUploading, getRunningSubmission);

  const host = useMemo(
    () => ({
      scrollToField: fieldView =>
        fieldView.measureLayout(contentRef.current, (_x, y) => scrollRef.current.scrollTo({ y })),
      trackUpload() {
        setUploadCount(count => count + 1);
        return () => setUploadCount(count => count - 1);
      },
    }),
    [],
  );

  function getButtonProps(action, handler, validate) {
    async function saveValues(values) {
      const isSaved = (await handler(values)) !== false;
      if (isSaved) {
        form.reset(form.getValues(), { keepValues: true });
      }
      return isSaved;
    }
    return {
      loading: isSubmitting && lastAction === action,
      disabled: isUploading || (isSubmitting && lastAction !== action),
      onPress() {
        setLastAction(action);
        submit(saveValues, { validate });
      },
    };
  }

  return (
    <Form form={form}>
      <Screen>
        <ScreenHeader offlineMessage={t('common.forms.offline')} {...headerProps} />
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={actionBarHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          <Stack ref={contentRef} collapsable={false}>
            <FormHostContext.Provider value={host}>{children}</FormHostContext.Provider>
          </Stack>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: Math.max(0, insets.bottom - spacing.md) }}>
          <ActionBar
            onLayout={event => setActionBarHeight(event.nativeEvent.layout.height)}
            summary={
              <>
                {errorMessage && <Notice tone="error" message={errorMessage} />}
                {isUploading && <Notice icon="upload" message={t('common.uploads.inProgress')} />}
                {summary}
              </>
            }
          >
            {secondaryAction && (
              <Button
                label={secondaryAction.label}
                variant="outline"
                style={styles.secondaryButton}
                {...getButtonProps('secondary', secondaryAction.onSubmit, secondaryAction.validate)}
              />
            )}
            <Button label={submitLabel} grow {...getButtonProps('primary', onSubmit, true)} />
          </ActionBar>
        </KeyboardStickyView>
      </Screen>
    </Form>
  );
}

/** A card of related fields. */
export function FormSection({ title, description, children }) {
  return (
    <Card style={styles.section}>
      {Boolean(title) && (
        <Stack gap="xs">
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {Boolean(description) && (
            <Text variant="secondary" color="textMuted">
              {description}
            </Text>
          )}
        </Stack>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.screen },
  section: { gap: spacing.md },
  secondaryButton: { maxWidth: '50%' },
});
