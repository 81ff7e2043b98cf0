import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {BackupButtons} from './BackupButtons';
import {useBackup} from './useBackup';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SPACE, useColors} from '../../components/theme';

/** Stands in for the whole app. `onRetry` is also called once there is a sound log to open. */
export function DamagedLogScreen({onRetry}: {onRetry(): void}): ReactElement {
  const backup = useBackup(onRetry);
  return (
    <SafeAreaView role="main" style={[styles.fill, {backgroundColor: useColors().background}]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Your log’s file is damaged"
          text="Export a backup to save all that can still be read. Then import that or an earlier backup, or start afresh. The damaged file and your photos are kept.">
          <View style={styles.buttons}>
            <BackupButtons {...backup} damaged />
            <Button disabled={backup.busy} onPress={() => onRetry()}>
              Try again
            </Button>
          </View>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1},
  buttons: {width: '100%', maxWidth: 360, gap: SPACE.m},
});
