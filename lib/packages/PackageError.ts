type PackageErrorReason =
  | 'invalid'
  | 'newerVersion'
  | 'packageTooLarge'
  | 'backupTooLarge'
  | 'tooManyRecords'
  | 'entryTooLarge';

/** A package that cannot be imported, or an export that would produce one. */
export class PackageError extends Error {
  readonly reason: PackageErrorReason;

  constructor(reason: PackageErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'PackageError';
    this.reason = reason;
  }
}

/** Runs `parseInput`, and reports whatever a parser or schema throws as an invalid package. */
export function wrapParseErrors<Result>(inputName: string, parseInput: () => Result): Result {
  try {
    return parseInput();
  } catch (cause) {
    if (cause instanceof PackageError) throw cause;
    throw new PackageError('invalid', `Invalid ${inputName}: ${String(cause)}`, { cause });
  }
}
