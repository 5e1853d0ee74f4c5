export const spotRoutes = () => [];
