import { QueryClient } from '@tanstack/react-query';

// "Online" means that our server answers, so calls are always tried and their failure is shown.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
