import { ratesApi } from './generated/rates';
import { keepOffline } from './offlineCache';

keepOffline(ratesApi.endpoints.getRates);
keepOffline(ratesApi.endpoints.getRateHistory);

export { useGetRateHistoryQuery, useGetRatesQuery } from './generated/rates';
