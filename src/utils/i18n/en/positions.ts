export const positions = {
  share: 'Share my position',
  audience: {
    flyOut: 'With this group, until midnight',
    ppr: 'With the airfield, and its other visitors once within 15 nm. Ends when you land',
  },
  health: {
    sharing: 'Sharing your position',
    awaitingGps: 'Sharing on · waiting for GPS',
    offline: 'Sharing on · not getting through',
  },
  notSharing: 'Not sharing',
  blocked: {
    denied: 'Location isn’t allowed.',
    switchedOff: 'Location is switched off.',
    approximate: 'Precise location is off.',
  },
  startFailed: 'Sharing couldn’t start. Check location in your phone’s settings.',
  switch: {
    title: 'Share here instead?',
    message: 'You share with one Fly-Out or airfield at a time, so the other will stop seeing you.',
    confirm: 'Share here',
  },
  map: 'Live map',
  expandMap: 'Enlarge the map',
  collapseMap: 'Show the list',
  fitMap: 'Show all aircraft',
  marker: '{{label}} on the map',
  staleMarker: '{{label}}, last known position',
  you: 'You',
  eta: 'ETA',
  toGo: '{{unit}} to go',
  lastSeen: 'Seen {{time}}',
  arrived: 'Arrived',
  onGround: 'On ground',
  footnote: 'GPS altitude, ground speed and direct ETA in UK time. Not for collision avoidance.',
};

export const positionsErrors = {};
