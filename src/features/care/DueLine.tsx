import type {ReactElement} from 'react';
import {Text} from 'react-native-paper';

import {dueText, isOverdue, taskName} from '../../data/care/careRules';
import {useNextTask} from './careViews';
import {useAppSelector} from '../../app/hooks';
import {useColors} from '../../components/theme';
import {selectToday} from '../../app/todaySlice';
import type {Batch} from '../../model/entities';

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
