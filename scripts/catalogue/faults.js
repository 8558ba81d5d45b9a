// A place is a file, with the line or episode where one is known.
export const faultAt = (place, problem) => `${place}: ${problem}`;

export const isSound = ({ faults }) => faults.length === 0;

export const faultsOf = (entries) => entries.flatMap(({ faults }) => faults);

// Stops one file or one show. The rest of the run goes on.
export class Fault extends Error {
  constructor(place, problem) {
    super(faultAt(place, problem));
  }
}

// For a `catch`: anything but a fault is thrown on.
export const caughtFaults = (error) => {
  if (error instanceof Fault) {
    return [error.message];
  }
  throw error;
};
