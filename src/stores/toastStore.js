import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null, toastCount: 0 }));

/** Shows a short message above the tab bar, in place of the current one. */
export const showToast = (message, { actionLabel, onAction } = {}) =>
  useToastStore.setState(({ toastCount }) => ({
    toast: { message, actionLabel, onAction },
    toastCount: toastCount + 1,
  }));

export const dismissToast = () => useToastStore.setState({ toast: null });
