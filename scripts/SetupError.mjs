/** A problem with the developer's machine, reported without a stack trace. */
export class SetupError extends Error {}
