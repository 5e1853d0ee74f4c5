export const moderationRoutes = () => [];
