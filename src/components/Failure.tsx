import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {useColors} from './theme';
import {describeError} from '../utils/errors';

interface Props {
  title: string;
  error: unknown;
  action: string;
  onAction(): void;
}

/** Stands in for content that could not be shown, with its cause and a way on. */
export function Failure({title, error, action, onAction}: Props): ReactElement {
  return (
    <View role="alert" style={[styles.fill, {backgroundColor: useColors().background}]}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        text={`${describeError(error)}\nNothing that you saved has been changed.`}>
        <Button mode="contained" onPress={() => onAction()}>
          {action}
        </Button>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});
