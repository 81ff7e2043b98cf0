// The only import of notifee. Its maintained fork, react-native-notify-kit, has the same API.
export * from '@notifee/react-native';
export {default as notifee} from '@notifee/react-native';
