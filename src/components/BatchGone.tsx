import type {ReactElement} from 'react';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** For a screen whose batch was deleted, as when an old notification is tapped. */
export function BatchGone(): ReactElement {
  return (
    <Screen title="Batch">
      <EmptyState icon="cheese-off" title="This batch no longer exists" />
    </Screen>
  );
}
