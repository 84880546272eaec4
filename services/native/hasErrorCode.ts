/** Expo derives `code` from the native class: `PickerCancelledException` is `ERR_PICKER_CANCELLED`. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
