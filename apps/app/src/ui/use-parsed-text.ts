import { useState } from 'react';

interface Notation<Value> {
  parse(text: string): Value | undefined;
  format(value: Value): string;
}

interface ParsedText {
  readonly text: string;
  /** The field has been left with text that means nothing. */
  readonly unreadable: boolean;
  type(text: string): void;
  leave(): void;
}

/** Keeps what is typed as it is typed, tells the owner what it means, and tidies it when the field is left. */
export function useParsedText<Value>(
  value: Value | undefined,
  onChange: (value: Value | undefined) => void,
  { parse, format }: Notation<Value>,
): ParsedText {
  const tidy = value === undefined ? '' : format(value);
  const [state, setState] = useState({ text: tidy, seen: value, typing: false });
  if (state.seen !== value) {
    // An owner may store an empty field as zero, which must not overwrite what is being typed.
    const echo = parse(state.text) === value || (state.typing && !parse(state.text) && !value);
    setState({ ...state, seen: value, text: echo ? state.text : tidy });
  }
  const meaningless = state.text.trim() !== '' && parse(state.text) === undefined;
  return {
    text: state.text,
    unreadable: meaningless && !state.typing,
    type(text) {
      setState({ ...state, text, typing: true });
      onChange(parse(text));
    },
    leave: () => setState({ ...state, text: meaningless ? state.text : tidy, typing: false }),
  };
}
