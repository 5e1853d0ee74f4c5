export const createAccounts = () => ({ guard: () => [] });
export const accountRoutes = () => [];
