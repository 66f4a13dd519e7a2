/** A fault that the operator can put right. The command line prints its message, without a stack. */
export class StartupError extends Error {}
