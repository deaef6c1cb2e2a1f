/** The margins that hold the pressure labels, the wind barbs and the temperature labels. */
export const AXIS = { left: 33, right: 44, top: 8, bottom: 20 } as const;
