const RATE = 16_000;
const BAR_SECONDS = 2.4;
const BEEP_SECONDS = 0.16;
const FADE_SECONDS = 0.008;

/** When each beep of a bar starts, and its pitch: where a phone's speaker is loud, and older ears still hear. */
const BEEPS = [0, 0.22, 0.44, 0.9, 1.12, 1.34].map((start, index) => ({
  start,
  hertz: [1047, 1319, 1568][index % 3],
}));

/** iOS plays its default chime in place of a sound that lasts 30 seconds or more. */
const NOTIFICATION_BARS = 12;

function sampleAt(second) {
  const beep = BEEPS.find(({start}) => second >= start && second < start + BEEP_SECONDS);
  if (!beep) return 0;
  const into = second - beep.start;
  const level = Math.min(1, into / FADE_SECONDS, (BEEP_SECONDS - into) / FADE_SECONDS);
  const phase = 2 * Math.PI * beep.hertz * into;
  return level * 0.98 * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

/** That many bars of the alarm, as a WAV file: 16-bit linear PCM, one channel. */
function alarmWav(bars) {
  const bar = Buffer.alloc(2 * RATE * BAR_SECONDS);
  for (let index = 0; index < bar.length / 2; index++) {
    bar.writeInt16LE(Math.round(0x7fff * sampleAt(index / RATE)), 2 * index);
  }
  const head = Buffer.from('RIFF....WAVEfmt ....................data....');
  head.writeUInt32LE(36 + bars * bar.length, 4);
  head.writeUInt32LE(16, 16);
  head.writeUInt16LE(1, 20);
  head.writeUInt16LE(1, 22);
  head.writeUInt32LE(RATE, 24);
  head.writeUInt32LE(2 * RATE, 28);
  head.writeUInt16LE(2, 32);
  head.writeUInt16LE(16, 34);
  head.writeUInt32LE(bars * bar.length, 40);
  return Buffer.concat([head, ...Array(bars).fill(bar)]);
}

module.exports = {alarmWav, NOTIFICATION_BARS};
