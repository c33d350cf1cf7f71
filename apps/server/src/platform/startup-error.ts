/** Something that the operator has to put right. The command line prints it without a stack. */
export class StartupError extends Error {}
