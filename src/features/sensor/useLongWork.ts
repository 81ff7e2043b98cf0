import {useEffect, useRef, useState} from 'react';

import {createPace, type Pace} from '../../utils/pacing';

export interface LongWork {
  busy: boolean;
  /** For a `ProgressDialog`. Null until the work has lasted long enough to need one. */
  progress: {title: string; share: number; onCancel(): void} | null;
  /** Cancels the work before it. Rejects with `Cancelled` on Cancel, or when the screen is left. */
  run<T>(title: string, work: (pace: Pace) => Promise<T>): Promise<T>;
}

export function useLongWork(): LongWork {
  const running = useRef<AbortController>(null);
  const [state, setState] = useState<Omit<LongWork, 'run'>>({busy: false, progress: null});
  useEffect(() => () => running.current?.abort(), []);

  async function run<T>(title: string, work: (pace: Pace) => Promise<T>): Promise<T> {
    running.current?.abort();
    const controller = (running.current = new AbortController());
    const show = (busy: boolean, progress: LongWork['progress'] = null): void => {
      if (running.current === controller) setState({busy, progress});
    };
    const onCancel = (): void => controller.abort();
    const onProgress = (share: number): void => show(true, {title, share, onCancel});
    show(true);
    try {
      return await work(createPace({signal: controller.signal, onProgress}));
    } finally {
      show(false);
    }
  }

  return {...state, run};
}
