import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';

import { ToastHost } from './toasts';

const OverlayContext = createContext(null);

/** Hosts the toasts and the one overlay that `useOverlay` shows. */
export function OverlayProvider({ children }) {
  const [overlay, setOverlay] = useState(null);
  const nextKeyRef = useRef(0);
  const resultRef = useRef(undefined);

  const showOverlay = useCallback(
    (Component, props) =>
      new Promise(resolve => setOverlay({ key: nextKeyRef.current++, Component, props, resolve })),
    [],
  );

  // The promise resolves after the overlay unmounts, because iOS cannot present the caller's next
  // modal or picker while this one is still shown.
  useEffect(
    () => () => {
      overlay?.resolve(resultRef.current);
      resultRef.current = undefined;
    },
    [overlay],
  );

  function handleClose(result) {
    resultRef.current = result;
    setOverlay(null);
  }

  return (
    <OverlayContext.Provider value={showOverlay}>
      {children}
      {overlay && <overlay.Component key={overlay.key} {...overlay.props} onClose={handleClose} />}
      <ToastHost />
    </OverlayContext.Provider>
  );
}

/**
 * Returns `showOverlay(Component, props)`, which renders `Component` above the app and resolves
 * with the value that it passes to its `onClose` prop. The component has no navigation context.
 *
 * @returns {(Component: import('react').ComponentType, props?: object) => Promise<unknown>}
 */
export function useOverlay() {
  return useContext(OverlayContext);
}

/**
 * For an overlay that is a Sheet: returns the Sheet's props, and `closeWith(result)`, which plays
 * the closing animation and then passes `result` to `onClose`.
 */
export function useSheetResult(onClose) {
  const [visible, setVisible] = useState(true);
  const resultRef = useRef(undefined);
  return {
    sheetProps: { visible, onClose: () => onClose(resultRef.current) },
    closeWith(result) {
      resultRef.current = result;
      setVisible(false);
    },
  };
}
