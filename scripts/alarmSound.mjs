// Writes the one bar that the open app loops. The iPhone's long alarm is made at prebuild.
import {writeFileSync} from 'node:fs';

import {alarmWav} from '../plugins/alarmSound.js';

writeFileSync(new URL('../assets/alarm.wav', import.meta.url), alarmWav(1));
