import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {useFonts} from 'expo-font';
import {hide as hideSplashScreen, preventAutoHideAsync} from 'expo-splash-screen';
import {useEffect, useState, type PropsWithChildren, type ReactNode} from 'react';
import {AppState} from 'react-native';

import {launch, resume} from './startup';
import {useAppDispatch} from '../app/hooks';
import {useMidnight} from '../app/useMidnight';
import {Failure} from '../components/Failure';
import {reportFailure} from '../components/messages';
import {FONTS} from '../components/theme';

// Without it the splash screen only goes a moment sooner.
preventAutoHideAsync().catch(() => undefined);

const FONT_FILES = {
  [FONTS.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [FONTS.strong]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  ...MaterialCommunityIcons.font,
};

/** Shows its children once the log is open, or says why it is not. */
export function LaunchGate({children}: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [outcome, setOutcome] = useState<'opening' | 'open' | {error: unknown}>('opening');
  const waiting = outcome === 'opening' || !(fontsLoaded || fontError);
  useMidnight();

  useEffect(() => {
    if (outcome === 'opening') {
      dispatch(launch())
        .then(() => setOutcome('open'))
        .catch(error => setOutcome({error}));
    }
    if (outcome !== 'open') return;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') dispatch(resume()).catch(reportFailure('Could not refresh'));
    });
    return () => subscription.remove();
  }, [dispatch, outcome]);

  useEffect(() => {
    if (!waiting) hideSplashScreen();
  }, [waiting]);

  if (waiting) return null;
  if (outcome === 'open') return children;
  return (
    <Failure
      title="Your log could not be opened"
      error={outcome.error}
      action="Try again"
      onAction={() => setOutcome('opening')}
    />
  );
}
