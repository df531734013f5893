import { create } from "zustand";

export const useMessages = create(() => ({ toast: null, question: null }));

/** A short note that goes by itself. `action` is `{ label, onPress }`. */
export const toast = (message, { title, action, icon, isProblem = false } = {}) =>
  useMessages.setState({ toast: { title, message, action, icon, isProblem } });

/**
 * Asks `{ title, message, comparisons, confirmLabel, declineLabel, isDestructive, isAboutLeaving }` in a
 * dialog. Resolves to true or false, or to null if the dialog is closed without a choice.
 */
export function confirm(question) {
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useMessages.setState({ question: null });
      resolve(isConfirmed);
    };
    useMessages.setState({ question: { ...question, answer } });
  });
}
