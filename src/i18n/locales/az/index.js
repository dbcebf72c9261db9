import auth from './auth.json';
import calls from './calls.json';
import catalogue from './catalogue.json';
import common from './common.json';
import companies from './companies.json';
import deals from './deals.json';
import deletion from './deletion.json';
import errors from './errors.json';
import experts from './experts.json';
import feed from './feed.json';
import markets from './markets.json';
import messaging from './messaging.json';
import moderation from './moderation.json';
import navigation from './navigation.json';
import network from './network.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import organisations from './organisations.json';
import products from './products.json';
import profile from './profile.json';
import reference from './reference.json';
import trade from './trade.json';
import translation from './translation.json';
import verification from './verification.json';

export default {
  auth,
  calls,
  catalogue,
  common,
  companies,
  deals,
  deletion,
  errors,
  experts,
  feed,
  markets,
  messaging,
  moderation,
  navigation,
  network,
  notifications,
  onboarding,
  organisations,
  products,
  profile,
  reference,
  trade,
  translation,
  verification,
};
