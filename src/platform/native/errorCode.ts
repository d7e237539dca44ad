/** Tests the `code` of a native module's rejection, which on iOS is not always an `Error`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
