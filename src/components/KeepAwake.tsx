import {useKeepAwake} from 'expo-keep-awake';

/** The screen stays on while this is mounted. */
export function KeepAwake(): null {
  // Letting go of a lock that the system refused would otherwise be an unhandled error.
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}
