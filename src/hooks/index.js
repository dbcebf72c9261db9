export { useAccount } from './useAccount';
export { useClientId, useClientIdByContent } from './useClientId';
export { useDebouncedValue } from './useDebouncedValue';
export { getFormatters, useFormatters } from './useFormatters';
export { useHasLargeText } from './useHasLargeText';
export { useIsInView } from './useIsInView';
export { useIsOnline } from './useIsOnline';
