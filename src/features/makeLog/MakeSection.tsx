import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {MakeRows} from './MakeRows';
import {useRecipe} from '../../app/heldSelectors';
import {useMakeLogQuery} from '../../app/makeLogView';
import {useAppNavigation} from '../../app/routes';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Footer, Scroll} from '../../components/Screen';
import {ValueRow} from '../../components/ValueRow';
import type {Batch} from '../../data/batches/batchTables';
import {formatDate} from '../../utils/dateFormat';
import {withUnit} from '../../utils/units';
import {BeginAgingDialog} from '../caves/BeginAgingDialog';
import {useTimer} from '../timer/timerViews';

export function MakeSection({batch}: {batch: Batch}): ReactElement {
  const batchId = batch.id;
  const navigation = useAppNavigation();
  const query = useMakeLogQuery(batchId);
  const [beginning, setBeginning] = useState(false);
  const timer = useTimer(batchId);
  const recipe = useRecipe(batch.recipeId);
  const making = batch.status === 'making';
  return (
    <>
      <Scroll>
        <View>
          <ValueRow label="Made" value={formatDate(batch.makeDate)} />
          <ValueRow
            label="Aging since"
            value={batch.agingStartDate && formatDate(batch.agingStartDate)}
          />
          <ValueRow label="Recipe" value={recipe?.name} />
          <ValueRow label="Milk" value={withUnit(batch.milkLitres, 'L', 3)} />
          <Loaded query={query}>{log => <MakeRows make={log} />}</Loaded>
        </View>
        <Button
          mode="outlined"
          icon="pencil-outline"
          onPress={() => navigation.navigate('MakeLog', {batchId})}>
          Edit make log
        </Button>
        {making && (
          <Button mode="outlined" onPress={() => setBeginning(true)}>
            Begin aging
          </Button>
        )}
      </Scroll>
      {making && !timer && (
        <Footer>
          <Button
            mode="contained"
            icon="timer-outline"
            onPress={() => navigation.navigate('Timer', {batchId})}>
            Start timer
          </Button>
        </Footer>
      )}
      {beginning && (
        <BeginAgingDialog
          batchId={batchId}
          onClose={() => setBeginning(false)}
          onBegun={() => navigation.navigate('BatchDetail', {batchId, screen: 'Aging'})}
        />
      )}
    </>
  );
}
