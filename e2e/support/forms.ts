import { extendPath, SCREENS } from './screens';

/** The forms that send a request, each with valid text for its `fields`. */
export const FORMS = {
  profile: {
    ...extendPath(SCREENS.account, 'Edit profile'),
    fields: { Name: 'Amy' },
    submit: 'Save profile',
  },
  privateAccess: {
    ...extendPath(SCREENS.map, 'Airfield name or ICAO code', /^Have an access code/),
    fields: { 'Access code': 'ABCD-2345' },
    submit: 'Ask for access',
  },
  booking: {
    ...extendPath(SCREENS.bookings, 'Book'),
    fields: { Note: 'Sandown' },
    submit: 'Confirm booking',
  },
  syndicate: {
    ...extendPath(SCREENS.syndicateSettings, 'Edit syndicate'),
    role: 'admin',
    fields: { Registration: 'G-ABCD' },
    submit: 'Save syndicate',
  },
  syndicateCorrection: {
    ...extendPath(SCREENS.syndicateFlight, 'Correct flight'),
    role: 'admin',
    fields: { 'Fuel litres': '21' },
    submit: 'Save correction',
  },
  syndicateInvite: {
    ...extendPath(SCREENS.syndicates, 'Join with a code'),
    fields: { 'Invite code': 'ABCD2345' },
    submit: 'Join',
  },
  flyOut: {
    ...extendPath(SCREENS.flyOut, 'Fly-Out options', 'Edit Fly-Out'),
    fields: { 'The plan (optional)': 'Lunch at one' },
    submit: 'Save',
  },
  flyOutAircraft: {
    ...extendPath(SCREENS.flyOut, 'Fly-Out options', 'Change my aircraft'),
    fields: { Registration: 'G-ABCD' },
    submit: 'Save',
  },
  flyOutInvite: {
    ...extendPath(SCREENS.flyOuts, 'Join with a code'),
    fields: { 'Invite code': 'ABC234' },
    submit: 'Join',
  },
  contribution: {
    ...extendPath(SCREENS.contributions, /^Add an aircraft type/),
    fields: { Type: 'Jodel D120' },
    submit: 'Send for review',
  },
  pprDecision: {
    ...extendPath(SCREENS.operatorPpr, 'Decline'),
    fields: { 'Message to the pilot': 'Parking is full.' },
    submit: 'Decline G-DMAD',
  },
  phonedArrival: {
    ...extendPath(SCREENS.traffic, 'Add an arrival', 'Tomorrow'),
    fields: { Registration: 'G-ABCD', Arrive: '11:30' },
    submit: 'Add to traffic',
  },
  airfieldSection: {
    ...extendPath(SCREENS.editor, /^Contact/),
    fields: { Phone: '01632 960999' },
    submit: 'Publish changes',
  },
  notice: {
    ...extendPath(SCREENS.notices, 'Post a notice'),
    fields: { Notice: 'No Avgas today' },
    submit: 'Publish notice',
  },
};

/** These open from an airfield's page, and report a failure in a sheet that offers a phone call. */
export const MOVEMENT_FORMS = {
  ppr: {
    button: 'Request PPR',
    chip: 'Tomorrow',
    label: 'Arrive',
    text: '11:30',
    submit: 'Send request',
  },
  bookOut: {
    button: 'Book out',
    chip: 'In 30 min',
    label: 'Endurance',
    text: '3:30',
    submit: 'Send book-out',
  },
};
