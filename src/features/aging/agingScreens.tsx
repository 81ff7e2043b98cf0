import type {ReactNode} from 'react';

export const agingScreens: ReactNode = null;
