import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

export function CaveGone(): ReactElement {
  return (
    <Screen title="Cave">
      <EmptyState icon="fridge-off-outline" title="This cave no longer exists" />
    </Screen>
  );
}
