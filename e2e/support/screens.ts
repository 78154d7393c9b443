import type { Phone } from './phone';

interface ScreenPath {
  /** The demo account that can open the screen. The default is the pilot. */
  role?: string;
  tab: string;
  /** The buttons, segments and chips that lead from the tab's first screen, in order. */
  controls?: (string | RegExp)[];
}

interface Screen extends ScreenPath {
  /** Text that the screen shows only once it has its data. */
  content: string | RegExp;
}

export function extendPath({ role, tab, controls = [] }: ScreenPath, ...addedControls): ScreenPath {
  return { role, tab, controls: [...controls, ...addedControls] };
}

const airfield = { tab: 'Airfields', controls: ['Details'], content: 'Popham Radio' };
const plans = { tab: 'Plans', content: 'Arrive' };
const bookings = { ...extendPath(plans, /^G-DEMO booked/), content: 'You' };
const flyOut = { ...extendPath(plans, /^Fly-Out to Sandown/), content: 'Share my position' };
const logbook = { tab: 'Logbook' };
const account = { tab: 'Account', content: 'My aircraft' };
const operatorAccount = { ...account, role: 'operator' };
const operatorConsole = { ...extendPath(operatorAccount, /^Popham/), content: 'Still to land' };
const reviewQueue = {
  ...extendPath(account, /^Review Queue/),
  role: 'moderator',
  content: 'Thruxton',
};

/** The screens, with the demo data. */
export const SCREENS = {
  map: { tab: 'Airfields', content: 'Details' },
  foodSearch: {
    tab: 'Airfields',
    controls: ['Airfield name or ICAO code', 'Food'],
    content: 'Nearest first',
  },
  airfield,
  join: { ...extendPath(airfield, /^Runway 26/), content: 'Join downwind' },
  weather: { ...extendPath(airfield, 'Weather'), content: 'Suggested runway' },
  forecast: { ...extendPath(airfield, 'Weather', 'Today'), content: 'Cloud layers' },
  food: { ...extendPath(airfield, 'Food'), content: 'Within a mile' },
  fuel: { ...extendPath(airfield, 'Fuel'), content: 'Cheapest E5' },
  inbound: { ...extendPath(airfield, 'Inbound'), content: 'Arrivals' },

  plans,
  alerts: { ...extendPath(plans, /^Alerts/), content: /^PPR confirmed/ },
  alertSettings: { ...extendPath(plans, /^Alerts/, 'Alert settings'), content: 'PPR updates' },
  pprs: { ...extendPath(plans, 'My PPRs'), content: 'Kemble' },
  ppr: { ...extendPath(plans, /^PPR for Kemble/), content: 'Kemble' },
  bookings,
  syndicateFlights: { ...extendPath(bookings, 'Flights'), content: 'Demo Member' },
  syndicateFlight: { ...extendPath(bookings, 'Flights', /Demo Member/), content: /Demo Member/ },
  syndicateCosts: { ...extendPath(bookings, 'Costs'), content: /^£\d/ },
  syndicateSettings: {
    ...extendPath(bookings, 'Syndicate settings'),
    content: 'Aircraft and rates',
  },
  syndicates: {
    ...extendPath(bookings, 'Syndicate settings', 'Join or start another'),
    content: 'Demo Flying Group',
  },
  flyOuts: { ...extendPath(plans, /^Fly-Outs/), content: 'Fly-Out to Kemble' },
  flyOut,
  flyOutMembers: {
    ...extendPath(flyOut, 'Fly-Out options', 'Pilots and invite code'),
    content: 'Organiser',
  },
  flyIns: { ...extendPath(plans, 'Fly-ins'), content: 'Homebuilders’ weekend' },
  flyIn: { ...extendPath(plans, 'Fly-ins', /Homebuilders’/), content: 'Homebuilders’ weekend' },

  fly: { tab: 'Fly', content: 'Start flight' },
  flights: { ...extendPath(logbook, 'Flights'), content: 'Total time' },
  costs: { ...extendPath(logbook, 'Costs'), content: 'Spent on flying' },
  recency: { ...extendPath(logbook, 'Recency'), content: 'Class 2 medical' },
  totals: { ...extendPath(logbook, 'Totals'), content: 'Total time' },

  account,
  settings: { ...extendPath(account, /^Settings/), content: 'PPR updates' },
  contributions: { ...extendPath(account, /^My contributions/), content: 'Bembridge' },
  contribution: { ...extendPath(account, /^My contributions/, /^Bembridge/), content: 'Suggested' },

  console: operatorConsole,
  inbox: { ...extendPath(operatorConsole, /^PPR inbox/), content: 'G-DMAD' },
  operatorPpr: { ...extendPath(operatorConsole, /^PPR inbox/, /^G-DMAD/), content: 'Sent from' },
  traffic: { ...extendPath(operatorConsole, /^Today’s traffic/), content: 'G-DMAA' },
  editor: { ...extendPath(operatorConsole, /^Edit the page/), content: 'Runways' },
  notices: { ...extendPath(operatorConsole, /^Notices/), content: /closed/ },
  station: {
    ...extendPath(operatorAccount, /^Compton Abbas/, /^Edit the page/, /^Weather station/),
    content: 'Station ID',
  },
  privateAccess: {
    ...extendPath(operatorAccount, /^Larkwhistle/, /^Private access/),
    content: 'Demo Admin',
  },

  reviewQueue,
  review: { ...extendPath(reviewQueue, /^Thruxton/), content: 'Suggested' },
} satisfies Record<string, Screen>;

/** Navigates from any screen that is not a form. It does not wait for `content`. */
export async function openScreen(phone: Phone, { tab, controls = [] }: ScreenPath) {
  const tabControl = phone.getControl('tab', tab);
  await tabControl.or(phone.getControl('button', 'Back')).first().waitFor();
  if (await tabControl.isHidden()) await phone.pressButton('Back');
  await tabControl.click();
  // Pressing the selected tab returns to its first screen.
  await tabControl.click();
  await phone.getControl('button', 'Back').waitFor({ state: 'hidden' });
  for (const name of controls) {
    const [button, segment, chip] = ['button', 'tab', 'checkbox'].map((role) =>
      phone.getControl(role, name),
    );
    await button.or(segment).or(chip).first().click();
  }
}
