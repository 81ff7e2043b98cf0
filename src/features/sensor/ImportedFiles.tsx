import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useSensorImportsQuery} from './sensorViews';
import {useServices} from '../../app/hooks';
import {useConfirm} from '../../components/ConfirmProvider';
import {Loaded} from '../../components/Loaded';
import {BarAction} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Note} from '../../components/Typography';
import {showStatus} from '../../components/messages';
import {SPACE, useColors} from '../../components/theme';
import {useAction} from '../../components/useAction';
import {describePeriod} from '../../data/chart/rangeRules';
import type {SensorImport} from '../../data/sensor/sensorTables';
import {removeImport} from '../../data/sensor/sensorWrites';
import {countOf} from '../../utils/numbers';

function ImportedFile({id, fileName, firstAt, lastAt, rowCount}: SensorImport): ReactElement {
  const services = useServices();
  const confirm = useConfirm();
  const summary = `${countOf(rowCount, 'row')}, ${describePeriod({from: firstAt, to: lastAt})}`;

  const remove = useAction('Not removed', async () => {
    const agreed = await confirm({
      title: 'Remove this import?',
      text: `${fileName} (${summary}) leaves this batch’s chart. Your own entries and other imports stay.`,
      yes: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await removeImport(services, id);
    showStatus('Import removed');
  });

  return (
    <View style={[styles.row, {borderColor: useColors().outlineVariant}]}>
      <View style={styles.texts}>
        <Text variant="bodyLarge">{fileName}</Text>
        <Note>{summary}</Note>
      </View>
      <BarAction icon="delete-outline" label={`Remove ${fileName}`} onPress={() => remove()} />
    </View>
  );
}

export function ImportedFiles({batchId}: {batchId: string}): ReactElement {
  const query = useSensorImportsQuery(batchId);
  return (
    <Loaded query={query}>
      {imports =>
        imports.length > 0 && (
          <Section title="Imported files">
            {imports.map(item => (
              <ImportedFile key={item.id} {...item} />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingBottom: SPACE.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1},
});
