import { useLayoutEffect } from 'react';
import { useDispatch } from 'react-redux';

import { languageChanged } from '../store/settingsSlice';

/** Makes `language` the app's language whenever it changes to a value. */
export function useAppliedLanguage(language) {
  const dispatch = useDispatch();
  useLayoutEffect(() => {
    if (language) {
      dispatch(languageChanged(language));
    }
  }, [dispatch, language]);
}
