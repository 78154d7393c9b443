export const inbound = {
  title: 'Inbound today',
  action: 'Inbound',
  rowCaption: 'Arrivals on a live map',
  expected: 'Expected',
  arrivals: 'Arrivals',
  now: 'Now',
  onTime: 'On time',
  landed: 'Landed',
  unknownAircraft: 'Aircraft',
  footnotes: {
    operator: 'The map shows only pilots who share their position.',
    visitor: 'Only pilots sharing within 15 nm are on the map. It isn’t a traffic service.',
    observer: 'With a confirmed PPR here today, you’d also see registrations and nearby positions.',
  },
  empty: {
    title: 'Nobody’s due yet',
    message: 'Today’s confirmed PPRs for {{name}} appear here.',
    action: 'Request PPR',
  },
  signIn: { title: 'See who’s flying in', message: 'Sign in to see today’s arrivals at {{name}}.' },
};
