export const createFakeBasemap = () => ({});
