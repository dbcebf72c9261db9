import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <MaterialDesignIcons name={name} color={color} size={size} />,
};

/** Provides the theme of the system's colour scheme to the app, to Paper and to the status bar. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={theme.paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeContext.Provider>
  );
}

/** Renders `children` in the dark theme in either colour scheme, for calls and media viewers. */
export function DarkThemeScope({ setsStatusBar = true, children }) {
  return (
    <ThemeContext.Provider value={darkTheme}>
      {setsStatusBar && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeContext.Provider>
  );
}

/** @returns {typeof lightTheme} */
export function useTheme() {
  return useContext(ThemeContext);
}
