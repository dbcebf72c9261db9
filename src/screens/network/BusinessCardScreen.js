import { useTranslation } from 'react-i18next';

import { useCallPermissionPrefetch } from '../../api/calls';
import { useGetBusinessCardQuery } from '../../api/connections';
import {
  Badge,
  CompanyRow,
  IconButton,
  isUnavailable,
  ListCard,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScreenContent,
  ScreenHeader,
} from '../../components';
import { useAccount } from '../../hooks';
import { ShareLinkButton } from '../../navigation/ShareLinkButton';
import { CardActions, OwnCardActions } from './CardActions';
import { CardCode } from './CardCode';
import { IdentityCard, IdentitySkeleton } from './IdentityCard';
import { useCardMenu } from './useCardMenu';

function HeaderActions({ card, isOwnCard }) {
  const { t } = useTranslation();
  const showCardMenu = useCardMenu();
  return (
    <>
      <ShareLinkButton
        text={t('network.card.shareText', { name: card.name })}
        routeName="BusinessCard"
        params={{ userId: card.id }}
      />
      {!isOwnCard && (
        <IconButton
          icon="dots-horizontal"
          label={t('common.moreActions')}
          onPress={() => showCardMenu(card)}
        />
      )}
    </>
  );
}

function CardBadges({ card }) {
  const { t } = useTranslation();
  return (
    <Row wrap justify="center">
      {card.connectionState === 'connected' && (
        <Badge tone="success" icon="account-check-outline" label={t('network.connected')} />
      )}
      {card.sectors.map(sector => (
        <Badge key={sector} label={t(`reference.sectors.${sector}`)} />
      ))}
    </Row>
  );
}

export function BusinessCardScreen({ route, navigation }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useGetBusinessCardQuery({ userId });
  const isOwnCard = useAccount().id === userId;
  useCallPermissionPrefetch(isOwnCard ? null : userId);
  const shownCard = !isUnavailable(query) && query.currentData;

  function renderCard(card) {
    const showsExpertise = Boolean(card.expertType) && !card.isBlocked;
    return (
      <>
        <ScreenContent onRefresh={query.refetch}>
          <IdentityCard member={card} position={card.title}>
            <CardBadges card={card} />
            <CardCode userId={card.id} />
          </IdentityCard>
          {(card.company || showsExpertise) && (
            <ListCard>
              {card.company && <CompanyRow company={card.company} />}
              {showsExpertise && (
                <ListRow
                  icon="certificate-outline"
                  tone="secondary"
                  title={t('experts.certified')}
                  subtitle={t(`experts.types.${card.expertType}`)}
                  onPress={() => navigation.push('Expert', { userId })}
                />
              )}
            </ListCard>
          )}
        </ScreenContent>
        {isOwnCard ? <OwnCardActions /> : <CardActions card={card} />}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={isOwnCard ? t('profile.myCard') : t('network.card.title')}
        actions={shownCard && <HeaderActions card={shownCard} isOwnCard={isOwnCard} />}
      />
      <QueryView query={query} skeleton={<IdentitySkeleton />}>
        {renderCard}
      </QueryView>
    </Screen>
  );
}
