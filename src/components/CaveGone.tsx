import type {ReactElement} from 'react';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

export function CaveGone(): ReactElement {
  return (
    <Screen title="Cave">
      <EmptyState icon="fridge-off-outline" title="This cave no longer exists" />
    </Screen>
  );
}
