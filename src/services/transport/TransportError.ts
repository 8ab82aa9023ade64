const ADVICE = {
  unavailable: 'Bluetooth is not available. Switch it on and try again.',
  unreachable: 'The light did not answer. Move closer, and check that no other phone is using it.',
  linkLost: 'The connection to the light was lost. Move closer and try again.',
  timedOut: 'The light stopped answering. Move closer and try again.',
  refused: 'The light refused the request. Try again.',
  pairingRefused: 'Pairing was not completed. Try again, and accept when your phone asks to pair.',
  badData: 'The light sent something unreadable. Try again.',
  unknownProfile: 'This light is newer than the app. Update Glowsill to use it.',
  imageRejected: 'The light did not accept the update. Try again.',
} as const;

export type TransportFault = keyof typeof ADVICE;

/** The only error that a transport rejects with. Its message is fit to show. */
export class TransportError extends Error {
  override readonly name = 'TransportError';
  readonly fault: TransportFault;

  constructor(fault: TransportFault, cause?: unknown) {
    super(ADVICE[fault], { cause });
    this.fault = fault;
  }
}

/** Narrows what a transport call threw. Anything else is a bug, and is thrown on. */
export function asTransportError(error: unknown): TransportError {
  if (error instanceof TransportError) return error;
  throw error;
}
