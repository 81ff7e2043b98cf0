import {Linking} from 'react-native';

/** Opens this app's page in the system's settings. Null where there is no such page. */
export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();
