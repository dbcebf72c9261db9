import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS, REPORT_REASONS } from '../../api/generated/reference';
import { useCreateReportMutation } from '../../api/reports';
import {
  Field,
  FormSheet,
  Icon,
  Stack,
  Text,
  TextField,
  Touchable,
  useFormField,
} from '../../components';
import { sizes, spacing } from '../../theme';

function ReasonOption({ reason, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size="large"
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <Text weight={isSelected ? 'semiBold' : 'medium'} style={styles.label}>
        {t(`moderation.reasons.${reason}`)}
      </Text>
    </Touchable>
  );
}

function ReasonField() {
  const { t } = useTranslation();
  const label = t('moderation.report.question');
  const { field, frameProps } = useFormField(
    { name: 'reason', label, required: true },
    { emptyMessage: t('common.forms.chooseOne') },
  );
  return (
    <Field {...frameProps}>
      <Stack gap="none" role="radiogroup" aria-label={label}>
        {REPORT_REASONS.map(reason => (
          <ReasonOption
            key={reason}
            reason={reason}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Stack>
    </Field>
  );
}

/** An overlay that sends a report and closes with it. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation();
  const [createReport] = useCreateReportMutation();
  const form = useForm({ defaultValues: { reason: null, comment: '' } });
  return (
    <FormSheet
      form={form}
      title={t(`moderation.report.titles.${targetType}`)}
      submitLabel={t('moderation.report.submit')}
      onSubmit={values => createReport({ body: { targetType, targetId, ...values } }).unwrap()}
      onClose={onClose}
    >
      <ReasonField />
      <TextField
        name="comment"
        label={t('moderation.report.comment')}
        hint={
          targetType === 'message'
            ? t('moderation.report.messagePrivacy')
            : t('moderation.report.privacy')
        }
        multiline
        maxLength={LIMITS.reasonLength}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
