import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeFound} from './backupWords';
import {useFoundPhotos} from './useFoundPhotos';
import {useAppNavigation} from '../../app/routes';
import {Notice} from '../../components/Notice';
import {SPACE} from '../../components/theme';

/** For the top of the first screen. It shows nothing while all is well. */
export function BackupNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const [found] = useFoundPhotos();
  if (found === 0) return null;
  return (
    <View style={styles.margin}>
      <Notice
        text={describeFound(found)}
        action="Save or delete"
        onAction={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({margin: {margin: SPACE.m}});
