import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useServices} from '../../app/hooks';
import {foundPhotos} from '../../data/backup/foundPhotos';

/** How many photos of a lost log wait for the maker, and a way to count them again. */
export function useFoundPhotos(): [count: number, recount: () => void] {
  const services = useServices();
  const [count, setCount] = useState(0);
  const recount = useCallback(() => {
    // They stay where they are, and the next visit looks again.
    foundPhotos(services)
      .then(paths => setCount(paths.length))
      .catch(() => undefined);
  }, [services]);
  useFocusEffect(recount);
  return [count, recount];
}
