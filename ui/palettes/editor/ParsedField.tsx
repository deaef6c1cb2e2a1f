import { useState } from 'react';

import { TextField, type TextFieldProps } from '../../primitives/TextField';

interface ParsedFieldProps<Value> extends Omit<TextFieldProps, 'onChange' | 'error'> {
  /** Returns null for text that is not a value. */
  parse: (text: string) => Value | null;
  errorMessage: string;
  onChange: (value: Value) => void;
}

/** Applies each valid entry at once, and shows `value` again when the field loses focus. */
export function ParsedField<Value>({
  value,
  parse,
  errorMessage,
  onChange,
  ...props
}: ParsedFieldProps<Value>) {
  const [typed, setTyped] = useState<{ text: string; isValid: boolean } | null>(null);
  return (
    <TextField
      {...props}
      autoCorrect={false}
      selectTextOnFocus
      enterKeyHint="done"
      value={typed?.text ?? value}
      error={typed && !typed.isValid ? errorMessage : undefined}
      onChangeText={(text) => {
        const parsed = parse(text.trim());
        setTyped({ text, isValid: parsed !== null });
        if (parsed !== null) onChange(parsed);
      }}
      onBlur={() => setTyped(null)}
    />
  );
}
