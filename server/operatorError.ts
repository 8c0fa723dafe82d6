/** A fault that the person at the command line can fix. Its message is printed as it is, with no stack. */
export class OperatorError extends Error {}
