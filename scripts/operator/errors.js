// Ends a command. Its message is a sentence for the operator, printed without a stack.
export class CommandError extends Error {}

// The command was typed wrongly, so its usage follows the message.
export class UsageError extends CommandError {}
