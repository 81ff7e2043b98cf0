import {createAudioPlayer, setAudioModeAsync, type AudioPlayer} from 'expo-audio';
import {Vibration} from 'react-native';

import {VIBRATION, type Alarm} from './types';

const SOUND = require('../../../assets/alarm.wav');

export function createAlarm(): Alarm {
  let vibrating = false;
  let wanted = false;
  let player: AudioPlayer | undefined;

  // A player that is only paused may be resumed by the library when the app returns.
  function hush(): void {
    const old = player;
    [wanted, player] = [false, undefined];
    old?.pause();
    old?.remove();
    old?.release();
  }

  return {
    ringsUnseen: false,
    async ring(aloud) {
      if (!vibrating) Vibration.vibrate(VIBRATION, true);
      [vibrating, wanted] = [true, aloud];
      if (!aloud) return hush();
      if (!player) {
        await setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'duckOthers'});
      }
      if (!wanted) return;
      player ??= Object.assign(createAudioPlayer(SOUND), {loop: true});
      if (!player.playing) player.play();
    },
    stop() {
      vibrating = false;
      Vibration.cancel();
      hush();
    },
  };
}
