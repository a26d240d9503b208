/** Returns a matcher for `toThrow` that accepts an AppError with `code`. */
export function matchAppError(code) {
  return expect.objectContaining({ name: 'AppError', code });
}
