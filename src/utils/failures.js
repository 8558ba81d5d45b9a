const UNEXPECTED = 'Something went wrong. Try again.';

// No answer came. The request may or may not have been carried out, and is worth sending again.
export class Outage extends Error {
  constructor(cause) {
    super("Can't reach Seenroom. Check your connection and try again.", { cause });
    this.name = 'Outage';
  }
}

// The server said no. `message` is for the viewer and `reason` for code.
export class Refusal extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export const failureText = (error) => (
  error instanceof Outage || error instanceof Refusal ? error.message : UNEXPECTED
);
