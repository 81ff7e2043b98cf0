import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {DayTimer} from './DayTimer';
import {useMakeDayQuery} from './timerViews';
import {useBatch} from '../../app/heldSelectors';
import type {ScreenProps} from '../../app/routes';
import {BatchGone} from '../../components/BatchGone';
import {KeepAwake} from '../../components/KeepAwake';
import {Loaded} from '../../components/Loaded';
import {BarAction, Screen} from '../../components/Screen';

export function TimerScreen({navigation, route}: ScreenProps<'Timer'>): ReactElement {
  const {batchId, stepId} = route.params;
  const batch = useBatch(batchId);
  const query = useMakeDayQuery(batchId);
  const focused = useIsFocused();
  if (!batch) return <BatchGone />;
  return (
    <Screen
      title={`Timer: ${batch.name}`}
      actions={
        <BarAction
          icon="format-list-numbered"
          label="Steps"
          onPress={() => navigation.navigate('MakeSteps', {batchId})}
        />
      }>
      {focused && <KeepAwake />}
      <Loaded query={query}>
        {day => (
          <DayTimer
            day={day}
            chosenId={stepId}
            onChoose={id => navigation.setParams({stepId: id})}
          />
        )}
      </Loaded>
    </Screen>
  );
}
