import { Children, createContext, useMemo, useState } from 'react';

import { useHasLargeText } from '../../hooks';
import { Row, Stack } from '../Stack';

/** Gives the labels of a row one height, so that the inputs align when only one label wraps. */
export const FieldRowContext = createContext({});

/**
 * Fields side by side in equal columns; with large text they are stacked. A column fits about ten
 * letters on a small phone, so a country or a sector needs a row of its own.
 */
export function FieldRow({ children }) {
  const hasLargeText = useHasLargeText();
  const [labelHeight, setLabelHeight] = useState(0);
  const context = useMemo(
    () => ({
      labelHeight,
      onLabelLayout: ({ nativeEvent: { layout } }) =>
        setLabelHeight(height => Math.max(height, layout.height)),
    }),
    [labelHeight],
  );

  if (hasLargeText) {
    return <Stack>{children}</Stack>;
  }
  return (
    <FieldRowContext.Provider value={context}>
      <Row gap="md" align="flex-start">
        {Children.map(children, field => field && <Stack grow>{field}</Stack>)}
      </Row>
    </FieldRowContext.Provider>
  );
}
