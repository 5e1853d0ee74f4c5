export const createMedia = () => ({});
export const mediaRoutes = () => [];
