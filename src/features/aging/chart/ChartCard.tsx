import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import type {Batch} from '../../../model/entities';

export function ChartCard(_props: {batch: Batch}): ReactElement {
  return <EmptyState icon="chart-line" title="Add your first reading" />;
}
