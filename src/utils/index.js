export { createClientId } from './clientId';
export { addDays, toDate, toIsoDate } from './dates';
export { calculateTotal, compareDecimals, countDecimals, parseDecimal } from './decimals';
export { describePurpose, findFileError, getFileTypeName } from './files';
export {
  convertAmount,
  getCrossRate,
  getDailyChange,
  getSnapshotDate,
  isSnapshotStale,
} from './rates';
export { containsText, formatHsCode, getInitials, joinParts, parseHsCode } from './text';
