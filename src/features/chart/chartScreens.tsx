import type {ReactNode} from 'react';

export const chartScreens: ReactNode = null;
