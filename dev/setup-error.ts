/** A problem with the developer's machine. Its message says what to do, and is printed without a stack trace. */
export class SetupError extends Error {}
