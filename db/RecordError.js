/** The record store refused a write. */
export class RecordError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = 'RecordError';
    this.userMessage = userMessage;
  }
}
