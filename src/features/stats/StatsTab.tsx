import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MonthBars} from './MonthBars';
import {averageScore, batchesPerMonth, batchesPerType} from './statsRules';
import {selectBatches} from '../../app/heldSelectors';
import {useAppSelector} from '../../app/hooks';
import {selectToday} from '../../app/todaySlice';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Scroll} from '../../components/Screen';
import {Section} from '../../components/Section';
import {ValueRow} from '../../components/ValueRow';
import {SCORES, outOf} from '../../data/tastings/scores';
import {NO_VALUE} from '../../utils/numbers';
import {useAllTastingsQuery} from '../tasting/tastingViews';

export function StatsTab(): ReactElement {
  const batches = useAppSelector(selectBatches);
  const today = useAppSelector(selectToday);
  const query = useAllTastingsQuery();
  if (batches.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title="No batches yet"
        text="Your totals and average scores appear here once you have made one."
      />
    );
  }
  return (
    <Scroll readOnly>
      <ValueRow label="Total batches" value={`${batches.length}`} />
      <Section title="Batches per month">
        <MonthBars months={batchesPerMonth(batches, today)} />
      </Section>
      <Section title="Cheese types">
        <View>
          {batchesPerType(batches).map(({name, count}) => (
            <ValueRow key={name} label={name} value={`${count}`} />
          ))}
        </View>
      </Section>
      <Section title="Average scores">
        <Loaded query={query}>
          {tastings => (
            <View>
              {SCORES.map(({key, label, max}) => {
                const average = averageScore(tastings, key);
                return (
                  <ValueRow
                    key={key}
                    label={label}
                    value={average === null ? NO_VALUE : outOf(average, max)}
                  />
                );
              })}
            </View>
          )}
        </Loaded>
      </Section>
    </Scroll>
  );
}
