import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type TapGesture,
} from 'react-native-gesture-handler';

type Read = (finger: {x: number; y: number}) => void;

/** How long a finger rests, in ms, before its drag reads instead of moving the chart. */
const HOLD = 300;

/** Only a sideways drag is the chart's. An upright one scrolls the screen. */
const sideways = (): PanGesture =>
  Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-10, 10]);

const tap = (read: Read): TapGesture =>
  Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDistance(10).onStart(read);

export function readingGesture(read: Read): ComposedGesture {
  return Gesture.Race(sideways().onStart(read).onUpdate(read), tap(read));
}

/** Shares are of the time axis's width. */
export interface Zoom {
  /** With the whole period in view there is nowhere to go, and a drag reads instead. */
  canShift: boolean;
  shift(share: number): void;
  pinch(factor: number, share: number): void;
}

export function zoomingGesture(
  read: Read,
  {canShift, shift, pinch}: Zoom,
  {left, right}: {left: number; right: number},
): ComposedGesture {
  const shareOf = (points: number): number => points / (right - left);
  const drag = sideways()
    .averageTouches(true)
    .onChange(event => {
      if (canShift) shift(-shareOf(event.changeX));
      else if (event.numberOfPointers === 1) read(event);
    });
  const hold = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD)
    .onStart(read)
    .onUpdate(read);
  const spread = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX}) => pinch(scaleChange, shareOf(focalX - left)));
  return Gesture.Race(Gesture.Simultaneous(spread, drag), hold, tap(read));
}
