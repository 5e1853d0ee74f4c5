import { api } from './engine';
import { persistedStore } from './persistedStore';

/** The server's last answer, so that About has it offline too. */
export const useOperator = persistedStore(
  'operator',
  { contact: null, privacyUrl: null },
  { keep: 'device' },
);

export async function fetchOperator({ signal }) {
  const { contact, privacyUrl } = await api.get('/operator', { signal });
  useOperator.setState({ contact, privacyUrl });
  return useOperator.getState();
}
