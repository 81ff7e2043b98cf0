import type {ReactElement} from 'react';

import {ChartCard} from './chart/ChartCard';
import type {Batch} from '../../model/entities';

export function AgingSection({batch}: {batch: Batch}): ReactElement {
  return <ChartCard batch={batch} />;
}
