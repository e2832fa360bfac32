// Hermes implements TextEncoder, but React Native's typings omit it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
