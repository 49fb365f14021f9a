import { useState } from 'react';
import type { FieldProps } from './field';

interface Notation<Value> {
  parse(text: string): Value | undefined;
  format(value: Value): string;
}

interface Owner<Value> {
  readonly value: Value | undefined;
  readonly onChange: (value: Value | undefined) => void;
  readonly onBlur?: () => void;
  readonly error?: string;
}

/** Keeps what is typed as it is typed, tells the owner what it means, and tidies it when the field is left. */
export function useParsedText<Value>(
  { value, onChange, onBlur, error }: Owner<Value>,
  { parse, format }: Notation<Value>,
  unreadable: string,
): Pick<FieldProps, 'value' | 'onChange' | 'onBlur' | 'error'> {
  const tidy = value === undefined ? '' : format(value);
  const [state, setState] = useState({ text: tidy, seen: value, typing: false });
  if (state.seen !== value) {
    // An owner may store an empty field as zero, which must not overwrite what is being typed.
    const echo = parse(state.text) === value || (state.typing && !parse(state.text) && !value);
    setState({ ...state, seen: value, text: echo ? state.text : tidy });
  }
  const meaningless = state.text.trim() !== '' && parse(state.text) === undefined;
  return {
    value: state.text,
    error: meaningless && !state.typing ? unreadable : error,
    onChange(text) {
      setState({ ...state, text, typing: true });
      onChange(parse(text));
    },
    onBlur() {
      setState({ ...state, text: meaningless ? state.text : tidy, typing: false });
      onBlur?.();
    },
  };
}
