export interface CryptoService {
  /** Returns a random version 4 UUID. */
  createId(): string;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
  /** Resolves to the SHA-256 digest as 64 lowercase hex digits. */
  hashBytes(bytes: Uint8Array): Promise<string>;
}
