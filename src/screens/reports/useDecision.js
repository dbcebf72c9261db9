import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/generated/reference';
import {
  FormSheet,
  showErrorToast,
  showToast,
  Text,
  TextField,
  useOverlay,
} from '../../components';

const FAVOURABLE_OUTCOMES = ['approved', 'dismissed', 'lifted'];
const OUTCOMES_WITHOUT_REASON = ['approved', 'dismissed'];

function DecisionSheet({ outcome, message, fields, sendDecision, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const isReasonRequired = !OUTCOMES_WITHOUT_REASON.includes(outcome);

  async function submitDecision(values) {
    const { error } = await sendDecision(values);
    // Sending it again cannot resolve a conflict, so the sheet closes and uncovers the new state.
    if (error && error.status !== 409) {
      throw error;
    }
    return { conflict: error };
  }

  return (
    <FormSheet
      form={form}
      destructive={!FAVOURABLE_OUTCOMES.includes(outcome)}
      onSubmit={submitDecision}
      {...sheetProps}
    >
      <Text color="textMuted">{message}</Text>
      <TextField
        name="reason"
        label={isReasonRequired ? t('moderation.reason.label') : t('moderation.reason.noteLabel')}
        hint={
          isReasonRequired ? t('moderation.reason.sharedHint') : t('moderation.reason.noteHint')
        }
        required={isReasonRequired}
        multiline
        maxLength={LIMITS.reasonLength}
      />
      {fields}
    </FormSheet>
  );
}

/**
 * Returns `requestDecision(options)`, which says what a decision does, asks for its reason and
 * sends it. It resolves whether the decision was made.
 *
 * @returns {(options: {outcome: string, title: string, message: string, submitLabel: string,
 *   fields?: import('react').ReactNode,
 *   sendDecision: (values: {reason: string}) => Promise<{error?: object}>}) => Promise<boolean>}
 */
export function useDecision() {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  return async function requestDecision(options) {
    const result = await showOverlay(DecisionSheet, options);
    if (!result) {
      return false;
    }
    if (result.conflict) {
      showErrorToast(result.conflict);
      return false;
    }
    showToast(t(`moderation.outcomes.${options.outcome}`));
    return true;
  };
}
