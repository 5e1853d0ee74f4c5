export const createTiles = () => ({});
export const tileRoutes = () => [];
