import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';

import {CheckRow} from './CheckRow';
import {Note} from './Typography';
import {SPACE, TOUCH, useColors} from './theme';
import type {AlsoLogForChoice} from './useAlsoLogFor';

interface Props {
  choice: AlsoLogForChoice;
  /** Says what the ticked wheels get. */
  explanation: string;
}

/** A row that names the ticked wheels, and unfolds into the list. Nothing without other wheels. */
export function AlsoLogFor({
  choice: {others, ticked, setTicked},
  explanation,
}: Props): ReactElement | null {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  if (others.length === 0) return null;
  const names = others.filter(batch => ticked.includes(batch.id)).map(batch => batch.name);
  return (
    <View style={[styles.box, {backgroundColor: colors.surfaceVariant}]}>
      <TouchableRipple role="button" aria-expanded={open} onPress={() => setOpen(!open)}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="titleSmall">Also log for…</Text>
            <Note>{open ? explanation : names.join(', ') || 'None ticked'}</Note>
          </View>
          <Icon
            source={open ? 'chevron-up' : 'chevron-down'}
            size={24}
            color={colors.onSurfaceVariant}
          />
        </View>
      </TouchableRipple>
      {open && (
        <View style={styles.list}>
          {others.map(({id, name}) => (
            <CheckRow
              key={id}
              label={name}
              checked={ticked.includes(id)}
              onChange={on =>
                setTicked(on ? [...ticked, id] : ticked.filter(other => other !== id))
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: 8, overflow: 'hidden'},
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  texts: {flex: 1},
  list: {paddingHorizontal: SPACE.m},
});
