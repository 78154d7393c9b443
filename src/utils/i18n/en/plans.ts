export const plans = {
  comingUp: 'Coming up',
  pprFor: 'PPR for {{name}}',
  bookOutAt: 'Book-out at {{name}}',
  emptyTitle: 'Where next?',
  emptyMessage: 'Pick an airfield and ask for prior permission in a few taps.',
  nothing: 'Nothing planned yet',
  nothingElse: 'Nothing else planned',
  nothingCaption: 'PPRs, bookings and Fly-Outs show here',
  signInTitle: 'Your flying diary',
  signInMessage: 'Sign in to request PPR, book your group’s aircraft and fly out with friends.',
};
