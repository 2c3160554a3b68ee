export const feedback = {
  text: 'Your feedback',
  hint: 'For a bug, say what you did and what happened. Add an email address if you would like an answer.',
  includeDevice: 'Include device details',
  deviceDetails: '{{device}}, app {{version}}',
  send: 'Send',
  saved: 'Thank you. Your feedback is on its way.',
  queued: 'Thank you. Your feedback will be sent when you are online.',
  discardTitle: 'Discard this feedback?',
  discard: 'Discard',
  keep: 'Keep writing',
};
