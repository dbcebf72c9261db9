import { addDays, toDate } from '../../src/utils/dates';

/** Chooses a day of this month or the next in an open DateSheet of the English app. */
export async function chooseDay(page, daysFromNow) {
  const date = toDate(addDays(Date.now(), daysFromNow));
  if (date.getMonth() !== new Date().getMonth()) {
    await page.getByRole('button', { name: 'Next month' }).filter({ visible: true }).click();
  }
  const day = [date.getFullYear(), date.getMonth(), date.getDate()].join('-');
  await page.getByTestId(`react-native-paper-dates-day-${day}`).click();
}
