import { createContext, type RefObject, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

/** Scrolls the surrounding FormScreen so that `field` is at its top. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

interface FieldRefs {
  /** For the view that holds the label, the input and the error. */
  fieldRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/** A failed submission focuses the first invalid input. That alone can leave the error under it out of view. */
export function useScrollToInvalidField(hasError: boolean): FieldRefs {
  const scrollToField = useContext(ScrollToFieldContext);
  const { submitCount } = useFormState();
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const scrollIfInvalid = useEffectEvent(() => {
    if (hasError && fieldRef.current && inputRef.current?.isFocused()) scrollToField?.(fieldRef.current);
  });
  useEffect(() => scrollIfInvalid(), [submitCount]);
  return { fieldRef, inputRef };
}
