export const createSearch = () => ({});
export const searchRoutes = () => [];
