import { create } from 'zustand';

/** The name of a child to whom someone else ended the user's access, until the user has been told. */
export const useRemovedChildStore = create(() => ({ childName: null }));

export const reportChildRemoval = (childName) => useRemovedChildStore.setState({ childName });

export const acknowledgeChildRemoval = () => useRemovedChildStore.setState({ childName: null });
