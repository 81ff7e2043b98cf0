import {registerRootComponent} from 'expo';

import App from './App';
import {deviceServices} from './src/navigation/deviceServices';
import {answerReminder} from './src/data/reminders/reminderEvents';

// A notification's button can start this file alone, with no screen mounted.
const services = deviceServices();
services.reminders.onEvent(event => answerReminder(services, event));

registerRootComponent(App);
