/** Something the operator must put right before the server can start. The message is one line. */
export class SetupError extends Error {}
