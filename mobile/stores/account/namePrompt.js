import { persistedStore } from '../persistedStore';

/** Which accounts this phone has asked for a name, and whether Profile's name is being edited. */
export const useNamePrompt = persistedStore(
  'namePrompt',
  { askedIds: [], isEditing: false },
  { partialize: ({ askedIds }) => ({ askedIds }) },
);

export const setEditingName = (isEditing) => useNamePrompt.setState({ isEditing });

export const markAsked = (accountId) =>
  useNamePrompt.setState(({ askedIds }) => ({ askedIds: [...askedIds, accountId] }));
