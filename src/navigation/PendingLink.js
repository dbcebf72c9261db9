import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMarkNotificationsReadMutation } from '../api/notifications';
import { showToast } from '../components';
import { usePlatform } from '../platform/PlatformContext';
import { useOpenLink } from './links';

const PendingLinkContext = createContext(null);

/** Holds the latest opened link or pressed notification through sign-in and onboarding. */
export function PendingLinkProvider({ children }) {
  const { links, notifications } = usePlatform();
  const pendingUrlState = useState(null);
  const [, setPendingUrl] = pendingUrlState;

  useEffect(() => {
    const holdLink = url => url && setPendingUrl(url);
    links.getInitialUrl().then(holdLink);
    const subscriptions = [
      links.subscribe(holdLink),
      notifications.subscribeToPresses(data => holdLink(data?.link)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, notifications, setPendingUrl]);

  return (
    <PendingLinkContext.Provider value={pendingUrlState}>{children}</PendingLinkContext.Provider>
  );
}

/** Opens pending links, from the moment that the calling screen has first been shown. */
export function usePendingLink() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const [pendingUrl, setPendingUrl] = useContext(PendingLinkContext);
  const [hasBeenShown, setHasBeenShown] = useState(false);

  useFocusEffect(useCallback(() => setHasBeenShown(true), []));

  useEffect(() => {
    if (hasBeenShown && pendingUrl) {
      setPendingUrl(null);
      if (openLink(pendingUrl)) {
        markNotificationsRead({ body: { link: pendingUrl } });
      } else {
        showToast(t('navigation.unknownLink'), 'error');
      }
    }
  }, [hasBeenShown, markNotificationsRead, openLink, pendingUrl, setPendingUrl, t]);
}
