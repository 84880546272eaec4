import type { en } from './en';

type WithAnyStrings<T> = {
  [Key in keyof T]: T[Key] extends string ? string : WithAnyStrings<T[Key]>;
};

/** The keys of the English text, which every other language must have. */
export type Translation = WithAnyStrings<typeof en>;
