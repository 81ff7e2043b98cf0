import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {useCompletionsQuery} from './careViews';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Heading} from '../../components/Typography';
import {ValueRow} from '../../components/ValueRow';
import {taskName} from '../../data/care/careRules';
import type {CareTask} from '../../data/care/careTables';
import {formatDateTime} from '../../utils/dateFormat';

const PAGE = 20;

export function TaskHistory({batchId, tasks}: {batchId: string; tasks: CareTask[]}): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const query = useCompletionsQuery({batchId, limit: shown + 1});
  const names = new Map(tasks.map(task => [task.id, taskName(task)]));
  return (
    <Loaded query={query}>
      {completions =>
        completions.length > 0 && (
          <View role="group" aria-label="Completions">
            <Heading>Completions</Heading>
            {completions.slice(0, shown).map(({id, taskId, doneAt}) => (
              <ValueRow key={id} label={names.get(taskId) ?? ''} value={formatDateTime(doneAt)} />
            ))}
            {completions.length > shown && (
              <Button onPress={() => setShown(shown * 2)}>Show older</Button>
            )}
          </View>
        )
      }
    </Loaded>
  );
}
