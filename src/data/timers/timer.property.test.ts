import * as fc from 'fast-check';

import {phaseOf, secondsLeft} from './timerRules';
import {actOnTimer} from './timerWrites';
import {resume} from '../../navigation/startup';
import {aBatch} from '../../testing/fixtures';
import {launchStore} from '../../testing/launchStore';
import {afterKill, testServices} from '../../testing/services';
import {ZONES, setZone} from '../../testing/zones';
import {InputError} from '../../utils/errors';
import {pause} from '../../utils/pause';

const plain = (...types) => fc.constantFrom(...types).map(type => ({type}));
const withValue = (type, values) => fc.record({type: fc.constant(type), ...values});
const multiplier = fc.constantFrom(2, 2.5, 3, 5.5);

const step = fc.oneof(
  {weight: 3, arbitrary: withValue('start', {minutes: fc.integer({min: 1, max: 90})})},
  {weight: 5, arbitrary: withValue('wait', {ms: fc.integer({min: 1, max: 40 * 60_000})})},
  {weight: 3, arbitrary: plain('pause', 'resume', 'unflocculate')},
  {weight: 2, arbitrary: plain('kill', 'togglePermission')},
  plain('cut', 'reset'),
  withValue('extend', {minutes: fc.constantFrom(2, 5)}),
  withValue('flocculate', {multiplier}),
  withValue('correctFloc', {seconds: fc.integer({min: 1, max: 900}), multiplier}),
  withValue('moveStart', {secondsAgo: fc.integer({min: 0, max: 3600})}),
  withValue('travel', {zone: fc.constantFrom(...ZONES)}),
);

/** A kitchen timer that counts down tick by tick, which the real one never does. */
function reference(state, action) {
  if (action.type === 'reset') return null;
  if (!state)
    return action.type === 'start' ? {left: action.minutes * 60, elapsed: 0, running: true} : null;
  if (state.cut) return state;
  const settle = next => ({...next, left: next.running ? next.left : Math.max(0, next.left)});
  const byFloc = next =>
    settle({...next, left: Math.round(next.floc * next.multiplier) - next.elapsed});
  switch (action.type) {
    case 'pause':
      return state.left > 0 ? {...state, running: false} : state;
    case 'resume':
      return {...state, running: true};
    case 'cut':
      return settle({...state, running: false, cut: true});
    case 'extend':
      return {...state, left: Math.max(0, state.left) + action.minutes * 60};
    case 'flocculate':
      if (state.floc || !state.running || state.elapsed > 36_000) return state;
      return byFloc({
        ...state,
        floc: Math.max(1, state.elapsed),
        multiplier: action.multiplier,
        plan: state.elapsed + state.left,
      });
    case 'correctFloc':
      if (!state.floc || action.seconds > Math.max(1, state.elapsed)) return state;
      return byFloc({...state, floc: action.seconds, multiplier: action.multiplier});
    case 'unflocculate':
      return state.floc ? settle({...state, floc: 0, left: state.plan - state.elapsed}) : state;
    case 'moveStart': {
      const earlier = action.secondsAgo - state.elapsed;
      const moved = {...state, elapsed: action.secondsAgo};
      if (!state.floc) return settle({...moved, left: state.left - earlier});
      return state.floc + earlier < 1 ? state : byFloc({...moved, floc: state.floc + earlier});
    }
    default:
      return state;
  }
}

// Shortly before clocks change in Berlin, in New York, and on an ordinary day.
const beginnings = fc.constantFrom(
  '2026-03-29T00:40:00Z',
  '2026-11-01T05:30:00Z',
  '2026-06-15T10:00:00Z',
);

test('whatever happens, the time left is right and so are the alerts', async () => {
  const phasesSeen = new Set();
  await fc.assert(
    fc.asyncProperty(
      beginnings,
      fc.array(step, {minLength: 15, maxLength: 40}),
      async (beginning, steps) => {
        const batch = aBatch({makeDate: '2026-01-01'});
        const id = `timer:${batch.id}`;
        let services = await testServices({batches: [batch]});
        const {clock, reminders} = services;
        clock.time = Date.parse(beginning);
        let store = await launchStore(services);
        let expected = null;
        const hasAlert = () => reminders.scheduled.has(id) || reminders.displayed.has(id);

        for (const action of steps) {
          const hadAlert = hasAlert();
          if (action.type === 'wait') {
            const ticks =
              Math.floor((clock.time + action.ms) / 1000) - Math.floor(clock.time / 1000);
            clock.time += action.ms;
            if (expected) expected.elapsed += ticks;
            if (expected?.running) expected.left -= ticks;
            // The system is late every other time.
            if (action.ms % 2 && reminders.permission === 'granted') reminders.fireDue();
          } else if (action.type === 'kill') {
            services = afterKill(services);
            store = await launchStore(services);
          } else if (action.type === 'togglePermission' || action.type === 'travel') {
            if (action.zone) setZone(action.zone);
            else reminders.permission = reminders.permission === 'granted' ? 'denied' : 'granted';
            await store.dispatch(resume());
            await pause();
          } else {
            await actOnTimer(services, batch.id, action).catch(error =>
              expect(error).toBeInstanceOf(InputError),
            );
            expected = reference(expected, action);
          }

          const [timer = null] = store.getState().timers;
          const phase = phaseOf(timer, clock.time);
          phasesSeen.add(phase);
          expect(timer && secondsLeft(timer, clock.time)).toBe(expected && expected.left);
          if (phase === 'due') {
            if (hadAlert) expect(hasAlert()).toBe(true);
          } else if (phase !== 'running') {
            expect([reminders.scheduled.size, reminders.displayed.size]).toEqual([0, 0]);
          } else if (reminders.permission === 'granted') {
            expect([...reminders.scheduled]).toMatchObject([[id, {fireAt: timer.endsAt}]]);
            expect(reminders.displayed.has(id)).toBe(false);
          }
        }
      },
    ),
    {numRuns: 150},
  );
  expect(phasesSeen.size).toBe(5);
});
