const TOKEN_KEY = 'free-parking-map.token';

export const tokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
  watch(listener) {
    const hear = ({ key }) => key === TOKEN_KEY && listener();
    window.addEventListener('storage', hear);
    return () => window.removeEventListener('storage', hear);
  },
};
