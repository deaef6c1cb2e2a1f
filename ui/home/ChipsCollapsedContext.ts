import { createContext } from 'react';

/** True while the map shows only the chips of layers that have a problem. */
export const ChipsCollapsedContext = createContext(false);
