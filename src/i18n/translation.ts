/** The shape of a translation of the English `Messages`. A missing or extra key is a type error. */
export type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};
