import { useRef } from "react";

/** One digit more than any valid count, so that an extra digit gives an error instead of being dropped. */
const MAX_TYPED_COUNT = 99_999;

/** Edits a count with a Keypad. As on a calculator, the first digit replaces the count and later digits extend it. */
export function useKeypadCount(getCount: () => number, setCount: (count: number) => void) {
  const isTypingRef = useRef(false);

  return {
    typeDigit(digit: number): void {
      const count = isTypingRef.current ? getCount() * 10 + digit : digit;
      isTypingRef.current = true;
      if (count <= MAX_TYPED_COUNT) setCount(count);
    },

    deleteDigit(): void {
      isTypingRef.current = true;
      setCount(Math.floor(getCount() / 10));
    },

    /** Makes the next digit replace the count. */
    endTyping(): void {
      isTypingRef.current = false;
    },
  };
}
