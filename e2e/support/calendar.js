import { addDays, toDate } from '../../src/utils/dates';
import { getTranslator } from './translations';

/** Chooses a day of this month or the next in an open DateSheet. */
export async function chooseDay(page, daysFromNow, t = getTranslator('en')) {
  const date = toDate(addDays(Date.now(), daysFromNow));
  if (date.getMonth() !== new Date().getMonth()) {
    await page
      .getByRole('button', { name: t('common.dates.nextMonth') })
      .filter({ visible: true })
      .click();
  }
  const day = [date.getFullYear(), date.getMonth(), date.getDate()].join('-');
  await page.getByTestId(`react-native-paper-dates-day-${day}`).click();
}
