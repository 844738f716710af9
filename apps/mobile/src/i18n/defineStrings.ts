type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : Translation<Strings[Key]>;
};

/** Pairs English strings with their Telugu translation, which must have the same keys. The Telugu is model-written. */
export function defineStrings<const Strings>(
  en: Strings,
  te: NoInfer<Translation<Strings>>,
): { en: Strings; te: Translation<Strings> } {
  return { en, te };
}
