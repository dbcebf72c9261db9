import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useOverlay } from '../../components';
import { ReportSheet } from './ReportSheet';

/**
 * @typedef {object} ReportTarget
 * @property {'post'|'story'|'product'|'company'|'member'|'message'} targetType
 * @property {string} targetId
 */

/**
 * Returns `report(target)`, which opens the Report sheet and resolves whether a report was sent.
 *
 * @returns {(target: ReportTarget) => Promise<boolean>}
 */
export function useReport() {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  return useCallback(
    async target => {
      const report = await showOverlay(ReportSheet, target);
      if (report) {
        const isOpen = report.status === 'open';
        showToast(isOpen ? t('moderation.report.sent') : t('moderation.report.reviewedBefore'));
      }
      return Boolean(report);
    },
    [showOverlay, t],
  );
}

/** Returns `createReportAction(target)`, the Report entry of an action menu. */
export function useReportAction() {
  const { t } = useTranslation();
  const report = useReport();
  return target => ({
    label: t('moderation.report.action'),
    icon: 'flag-outline',
    destructive: true,
    onPress: () => report(target),
  });
}
