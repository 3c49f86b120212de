import { createContext } from 'react';

/** The height of the home bar over the end of a `ScrollBody`, which pads its content by that much. */
export const BottomInsetContext = createContext(0);
