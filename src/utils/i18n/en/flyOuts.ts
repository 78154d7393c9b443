const leave = {
  action: 'Leave Fly-Out',
  title: 'Leave this Fly-Out?',
  message: 'You and the others will stop seeing each other on the map.',
  done: 'You’ve left the Fly-Out',
};

export const flyOuts = {
  title: 'Fly-Outs',
  flyOut: 'Fly-Out',
  flyOutTo: 'Fly-Out to {{name}}',
  pilots: 'Pilots',
  pilotCount_one: '{{count}} pilot',
  pilotCount_other: '{{count}} pilots',
  unnamedPilot: 'Pilot',
  sharing: 'Sharing',
  signIn: 'Sign in to plan a trip with friends and follow each other on a live map.',
  empty: {
    title: 'Fly there together',
    message: 'Pick an airfield, invite your friends and follow each other on a live map.',
  },
  gone: {
    title: 'This Fly-Out is closed',
    message: 'It’s over or cancelled, or you’re no longer part of it.',
  },
  start: 'Start a Fly-Out',
  create: 'Create Fly-Out',
  created: 'Fly-Out created',
  edit: 'Edit Fly-Out',
  updated: 'Fly-Out updated',
  destination: 'Destination',
  destinationRequired: 'Choose where you’re going',
  plan: 'The plan',
  planOptional: 'The plan (optional)',
  planPlaceholder: 'Lunch at 12:30, home by four',
  yourAircraft: 'Your aircraft',
  registrationHint: 'How the others see you on the map',
  changeAircraft: 'Change my aircraft',
  aircraft: 'Aircraft',
  nextArrival: 'Next arrival',
  notYetLive: 'Live positions start on the day.',
  airfieldCaption: 'Runways, radio and weather',
  ppr: { request: 'Request PPR', caption: 'Each aircraft needs its own', own: 'Your PPR' },
  options: 'Fly-Out options',
  invite: 'Invite',
  privateAirfield: 'a private airfield',
  invitation:
    'Join my Fly-Out to {{name}} on {{date}}. In Chocks, open Plans, then Fly-Outs, and enter the code {{code}}',
  members: { title: 'Pilots and invite code', organiser: 'Organiser' },
  join: {
    open: 'Join with a code',
    title: 'Join a Fly-Out',
    hint: 'Ask anyone in the Fly-Out',
    done: 'You’ve joined the Fly-Out',
  },
  keep: 'Not now',
  leave,
  handOver: { ...leave, message: 'The pilot who joined first takes over as organiser.' },
  cancel: {
    action: 'Cancel Fly-Out',
    title: 'Cancel this Fly-Out?',
    message: 'The other pilots will be told. Any PPRs stay booked.',
    done: 'Fly-Out cancelled',
  },
  remove: {
    action: 'Remove',
    named: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message: 'They stop seeing the group at once, and the invite code changes.',
    done: '{{name}} removed',
  },
};

export const flyOutsErrors = {
  fly_out_full: 'That Fly-Out is full.',
  too_many_fly_outs: 'You’re in too many Fly-Outs. Leave one first.',
  private_destination:
    'The destination is a private airfield. Each pilot needs its approval first.',
};
