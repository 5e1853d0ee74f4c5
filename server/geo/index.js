export const createGeo = () => ({});
export const geoRoutes = () => [];
