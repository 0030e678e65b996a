declare module 'gltf-validator' {
  interface ValidationMessage {
    message: string
    pointer?: string
    /** 0 is an error, 1 a warning, and the rest are notes. */
    severity: number
  }

  export function validateBytes(
    bytes: Uint8Array
  ): Promise<{ issues: { messages: ValidationMessage[] } }>
}
