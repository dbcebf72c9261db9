import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/generated/reference';
import {
  useCloseRequestMutation,
  useDeleteDraftMutation,
  useDismissRequestMutation,
  useExtendRequestMutation,
  useRepeatRequestMutation,
  useRestoreRequestMutation,
} from '../../api/trade';
import { DateSheet, showErrorToast, useAction, useOverlay, useSheetResult } from '../../components';
import { addDays, createClientId, toIsoDate } from '../../utils';
import { getDraftParams } from './requestValues';

/** Returns the `minDate` and `maxDate` of a deadline or a validity date. */
export function getDeadlineRange() {
  return { minDate: toIsoDate(Date.now()), maxDate: addDays(Date.now(), LIMITS.deadlineDays) };
}

function ExtensionSheet({ deadline, onClose }) {
  const { t } = useTranslation();
  const { sheetProps, closeWith } = useSheetResult(onClose);
  const { minDate, maxDate } = getDeadlineRange();
  const dayAfterDeadline = addDays(deadline, 1);
  return (
    <DateSheet
      {...sheetProps}
      title={t('trade.request.newDeadline')}
      value={dayAfterDeadline > minDate ? deadline : null}
      minDate={dayAfterDeadline > minDate ? dayAfterDeadline : minDate}
      maxDate={maxDate}
      onChange={closeWith}
    />
  );
}

/** Returns a function that asks, deletes the draft, and resolves whether it did. */
export function useDraftDeletion(request) {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const [deleteDraft] = useDeleteDraftMutation();
  return () =>
    runAction(() => deleteDraft({ requestId: request.id }), {
      confirmation: {
        title: t('trade.confirm.delete.title'),
        message: t('trade.confirm.delete.message', { title: request.title }),
        confirmLabel: t('trade.actions.delete'),
        destructive: true,
      },
      successMessage: t('trade.done.delete'),
    });
}

/**
 * Returns the request's allowed actions by name, each as `{label, icon, onPress}`.
 *
 * @param {import('../../api/generated/types').TradeRequest} request
 */
export function useRequestActions(request) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useAction();
  const showOverlay = useOverlay();
  const deleteDraft = useDraftDeletion(request);
  const [closeRequest] = useCloseRequestMutation();
  const [extendRequest] = useExtendRequestMutation();
  const [repeatRequest] = useRepeatRequestMutation();
  const [dismissRequest] = useDismissRequestMutation();
  const [restoreRequest] = useRestoreRequestMutation();
  const [draftClientId, setDraftClientId] = useState(createClientId);
  const requestId = request.id;

  function confirmClose() {
    return runAction(() => closeRequest({ requestId }), {
      confirmation: {
        title: t('trade.confirm.close.title'),
        message: t('trade.confirm.close.message'),
        confirmLabel: t('trade.actions.close'),
        destructive: true,
      },
      successMessage: t('trade.done.close'),
    });
  }

  async function chooseDeadline() {
    const deadline = await showOverlay(ExtensionSheet, { deadline: request.deadline });
    if (deadline) {
      await runAction(() => extendRequest({ requestId, body: { deadline } }), {
        successMessage: t('trade.done.extend'),
      });
    }
  }

  async function openRepeatedDraft() {
    const { data, error } = await repeatRequest({ requestId, body: { clientId: draftClientId } });
    if (error) {
      showErrorToast(error);
      return;
    }
    setDraftClientId(createClientId());
    navigation.navigate('RequestEditor', getDraftParams(request, data.id));
  }

  async function goBackOnSuccess(successPromise) {
    if (await successPromise) {
      navigation.goBack();
    }
  }

  const actions = {
    edit: {
      icon: 'pencil-outline',
      onPress: () => navigation.replace('RequestEditor', getDraftParams(request)),
    },
    offer: {
      icon: 'tag-outline',
      onPress: () => navigation.navigate('OfferEditor', { requestId }),
    },
    extend: { icon: 'calendar-plus-outline', onPress: chooseDeadline },
    repeat: { icon: 'content-copy', onPress: openRepeatedDraft },
    dismiss: {
      icon: 'eye-off-outline',
      onPress: () =>
        goBackOnSuccess(
          runAction(() => dismissRequest({ requestId }), {
            successMessage: t('trade.done.dismiss'),
          }),
        ),
    },
    restore: {
      icon: 'eye-outline',
      onPress: () =>
        runAction(() => restoreRequest({ requestId }), { successMessage: t('trade.done.restore') }),
    },
    close: { icon: 'close-circle-outline', destructive: true, onPress: confirmClose },
    delete: {
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => goBackOnSuccess(deleteDraft()),
    },
  };
  return Object.fromEntries(
    Object.entries(actions)
      .filter(([name]) => request.allowedActions.includes(name))
      .map(([name, action]) => [name, { ...action, label: t(`trade.actions.${name}`) }]),
  );
}
