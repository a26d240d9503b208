/** Expo modules derive `code` from the native exception's class name, so it varies by platform. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
