/** A phone's multiline input grows with its text by itself, and needs no ref. */
export const useGrowingInput = () => null;
