import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import type {ComparedBatch} from './recipeViews';
import {useAppSelector} from '../../app/hooks';
import {useAppNavigation} from '../../app/routes';
import {selectUnit} from '../../app/settingsSlice';
import {ListRow} from '../../components/ListRow';
import {Note} from '../../components/Typography';
import {SPACE, useColors} from '../../components/theme';
import {SCORES} from '../../data/tastings/scores';
import {formatDate} from '../../utils/dateFormat';
import {NO_VALUE} from '../../utils/numbers';
import {formatTemperature} from '../../utils/units';

/** The overall score leads. */
const COLUMNS = [...SCORES.slice(-1), ...SCORES.slice(0, -1)];

function Cell({
  label,
  value,
}: {
  label: string;
  value: string | number | null | undefined;
}): ReactElement {
  return (
    <View style={styles.cell}>
      <Text variant="bodySmall" style={{color: useColors().onSurfaceVariant}}>
        {label}
      </Text>
      <Text variant="titleMedium">{value ?? NO_VALUE}</Text>
    </View>
  );
}

/** One batch of the comparison. Its cells line up with those of the rows around it. */
export function ComparisonRow({batch, tasting, averageTempC}: ComparedBatch): ReactElement {
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectUnit);
  return (
    <ListRow onPress={() => navigation.push('BatchDetail', {batchId: batch.id})}>
      <Text variant="titleMedium">{batch.name}</Text>
      <View style={styles.facts}>
        <Note>{formatDate(batch.makeDate)}</Note>
        <Note>Average temperature {formatTemperature(averageTempC, unit) ?? NO_VALUE}</Note>
      </View>
      <View style={styles.cells}>
        {COLUMNS.map(({key, short}) => (
          <Cell key={key} label={short} value={tasting?.[key]} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  cells: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s, marginTop: SPACE.s},
  cell: {flexGrow: 1},
});
