import type {ReactElement} from 'react';

import {chooseUnit, selectUnit} from './settingsSlice';
import {useAppDispatch, useAppSelector} from '../../app/hooks';
import {Choices} from '../../components/Choices';
import {Screen, Scroll} from '../../components/Screen';
import {Heading} from '../../components/Typography';
import {reportFailure} from '../../components/messages';
import {degreeSign} from '../../utils/units';

const UNITS = (['C', 'F'] as const).map(unit => ({value: unit, label: degreeSign(unit)}));

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  return (
    <Screen title="Settings">
      <Scroll>
        <Heading>Temperature unit</Heading>
        <Choices
          label="Temperature unit"
          options={UNITS}
          value={unit}
          onChange={chosen => dispatch(chooseUnit(chosen)).catch(reportFailure('Not saved'))}
        />
      </Scroll>
    </Screen>
  );
}
