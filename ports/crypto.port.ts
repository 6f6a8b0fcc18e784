export interface Cryptography {
  uuid(): string
  salt(): Promise<string>
  sha256(text: string): Promise<string>
}
