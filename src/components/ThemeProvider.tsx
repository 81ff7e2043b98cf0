import {StatusBar} from 'expo-status-bar';
import type {PropsWithChildren, ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {darkTheme, lightTheme} from './theme';
import {DecorativeIcon} from './DecorativeIcon';

const PAPER_SETTINGS = {icon: DecorativeIcon};

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
