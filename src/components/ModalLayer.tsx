import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import {Modal, Platform, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const CountLayers = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Wraps the screens, and hides them from VoiceOver while a layer covers them. */
export function UnderModals({children}: PropsWithChildren): ReactElement {
  const [layers, countLayers] = useState(0);
  return (
    <CountLayers value={countLayers}>
      <View collapsable={false} aria-hidden={layers > 0} style={styles.fill}>
        {children}
      </View>
    </CountLayers>
  );
}

type Props = PropsWithChildren<{
  label: string;
  /** Android's back button, Escape, or VoiceOver's escape gesture. */
  onDismiss(): void;
}>;

function PortalLayer({onDismiss, children}: Props): ReactElement {
  const countLayers = use(CountLayers);
  useEffect(() => {
    countLayers(layers => layers + 1);
    return () => countLayers(layers => layers - 1);
  }, [countLayers]);
  return (
    <Portal>
      <View onAccessibilityEscape={onDismiss} style={styles.fill}>
        {children}
      </View>
    </Portal>
  );
}

/** Covers the app while mounted, and keeps a screen reader's focus inside. */
export function ModalLayer(props: Props): ReactElement {
  // iOS drops a modal or a share sheet that opens while another modal is still closing.
  if (Platform.OS === 'ios') return <PortalLayer {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.label}
      onRequestClose={props.onDismiss}>
      {props.children}
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
