export interface TokenStorage {
  /** Rejects when the keystore cannot decrypt the token, as after a restore to another phone. */
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
