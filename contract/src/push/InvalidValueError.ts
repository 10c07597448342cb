/** A field parser rejected its input. The message is sent to the client and omits the value. */
export class InvalidValueError extends Error {
  override readonly name = 'InvalidValueError';
}
