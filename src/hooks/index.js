export { useAccount } from './useAccount';
export { useClientId } from './useClientId';
export { useDebouncedValue } from './useDebouncedValue';
export { getFormatters, useFormatters } from './useFormatters';
export { useIsOnline } from './useIsOnline';
