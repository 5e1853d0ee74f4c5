import { persistedStore } from '../persistedStore';

/** Whether this phone has asked the driver for a name, and whether Profile's name is being edited. */
export const useNamePrompt = persistedStore(
  'namePrompt',
  { wasAsked: false, isEditing: false },
  {
    keep: 'account',
    partialize: ({ wasAsked }) => ({ wasAsked }),
    splitShared: ({ askedIds }) =>
      Object.fromEntries(askedIds.map((id) => [id, { wasAsked: true }])),
  },
);

export const setEditingName = (isEditing) => useNamePrompt.setState({ isEditing });

export const markAsked = () => useNamePrompt.setState({ wasAsked: true });
