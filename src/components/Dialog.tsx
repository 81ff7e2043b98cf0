import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {Surface} from 'react-native-paper';

import {Heading} from './Typography';
import {SPACE, useColors} from '../app/theme';

interface Props {
  title: string;
  actions: ReactNode;
  onDismiss(): void;
}

/**
 * Open while mounted. Paper's own dialog neither avoids the keyboard nor holds a screen reader's
 * focus, so this one stands on the platform's modal.
 */
export function Dialog({
  title,
  actions,
  onDismiss,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const backgroundColor = useColors().backdrop;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, {backgroundColor}]}>
        <Surface elevation={3} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading style={styles.title}>{title}</Heading>
            {children}
            <View style={styles.actions}>{actions}</View>
          </ScrollView>
        </Surface>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dialog: {width: '90%', maxWidth: 440, maxHeight: '85%', borderRadius: 16},
  content: {padding: SPACE.xl, paddingBottom: SPACE.l, gap: SPACE.m},
  title: {fontSize: 20, lineHeight: 26},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.s},
});
