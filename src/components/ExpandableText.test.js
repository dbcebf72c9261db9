import { render, screen, userEvent } from '@testing-library/react-native';

import '../i18n/i18n';
import { ExpandableText } from './ExpandableText';

const LONG_TEXT = 'Pamuk ipliği. '.repeat(40).trim();

test('a short text has no link', () => {
  render(<ExpandableText>Pamuk ipliği</ExpandableText>);

  expect(screen.queryByText('Show more')).not.toBeOnTheScreen();
});

test('a long text is folded to lineCount lines', () => {
  render(<ExpandableText lineCount={3}>{LONG_TEXT}</ExpandableText>);

  expect(screen.getByText(LONG_TEXT)).toHaveProp('numberOfLines', 3);
});

test('Show more unfolds the text', async () => {
  render(<ExpandableText>{LONG_TEXT}</ExpandableText>);

  await userEvent.press(screen.getByText('Show more'));

  expect(screen.getByText(LONG_TEXT)).not.toHaveProp('numberOfLines');
});

test('a recycled row starts folded', async () => {
  render(<ExpandableText>{LONG_TEXT}</ExpandableText>);
  await userEvent.press(screen.getByText('Show more'));

  screen.rerender(<ExpandableText>{`Yeni: ${LONG_TEXT}`}</ExpandableText>);

  expect(screen.getByText('Show more')).toBeOnTheScreen();
});
