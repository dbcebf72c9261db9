import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FloatingButton,
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components';
import { useAccount } from '../../hooks';
import { NotificationBell } from '../notifications/NotificationBell';
import { IncomingRequestList, OwnOfferList, OwnRequestList } from './TradeLists';
import { usePendingCounts } from './usePendingCounts';

const SEGMENTS = {
  requests: { List: OwnRequestList, countName: 'requestCount' },
  incoming: { List: IncomingRequestList, countName: 'incomingCount' },
  offers: { List: OwnOfferList, countName: 'offerCount' },
};

export function TradeScreen({ navigation }) {
  const { t } = useTranslation();
  const { companyId, companyRole } = useAccount();
  const counts = usePendingCounts();
  const [segment, setSegment] = useState('requests');
  const { List } = SEGMENTS[segment];

  return (
    <Screen>
      <ScreenHeader
        large
        title={t('navigation.tabs.Trade')}
        actions={
          <>
            <IconButton
              icon="store-search-outline"
              label={t('catalogue.title')}
              onPress={() => navigation.navigate('Catalogue')}
            />
            <NotificationBell />
          </>
        }
      >
        <SegmentedControl
          options={Object.entries(SEGMENTS).map(([value, { countName }]) => ({
            value,
            label: t(`trade.segments.${value}`),
            count: counts[countName],
          }))}
          value={segment}
          onChange={setSegment}
        />
      </ScreenHeader>
      <List key={companyId} />
      {segment === 'requests' && companyRole !== 'member' && (
        <FloatingButton
          icon="plus"
          label={t('trade.editor.newTitle')}
          onPress={() => navigation.navigate('RequestEditor')}
        />
      )}
    </Screen>
  );
}
