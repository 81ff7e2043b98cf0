import {registerRootComponent} from 'expo';

import App from './App';
import {answerReminder} from './src/data/reminders/reminderEvents';
import {deviceServices} from './src/navigation/deviceServices';

// A notification's button can start this file alone, with no screen mounted.
const services = deviceServices();
services.reminders.onEvent(event => answerReminder(services, event));
// SQLite starts on its own thread while the first components are drawn. The launch reports a failure.
services.repository.read(async () => undefined).catch(() => undefined);

registerRootComponent(App);
