import { create } from "zustand";

export const useMessages = create(() => ({ toast: null, question: null }));

/** A short note that goes by itself. `action` is `{ label, onPress }`. */
export const toast = (message, { action, icon, isProblem = false } = {}) =>
  useMessages.setState({ toast: { message, action, icon, isProblem } });

/** Asks `{ title, message, confirmLabel, isDestructive, isAboutLeaving }` in a dialog, and answers true or false. */
export function confirm(question) {
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useMessages.setState({ question: null });
      resolve(isConfirmed);
    };
    useMessages.setState({ question: { ...question, answer } });
  });
}
