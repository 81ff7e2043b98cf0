import type {ReactElement} from 'react';
import {Text} from 'react-native-paper';

import {useNextTask} from './careViews';
import {useAppSelector} from '../../app/hooks';
import {selectToday} from '../../app/todaySlice';
import {useColors} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {dueText, isOverdue, taskName} from '../../data/care/careRules';

/** A batch's next due task, such as "Flip due today". */
export function DueLine({batch}: {batch: Batch}): ReactElement | null {
  const colors = useColors();
  const today = useAppSelector(selectToday);
  const task = useNextTask(batch);
  if (!task) return null;
  const color = isOverdue(task, batch, today) ? colors.error : colors.onSurface;
  return (
    <Text variant="bodyMedium" style={{color}}>
      {taskName(task)} {dueText(task, today)}
    </Text>
  );
}
