import type { Phone } from './phone';

interface ScreenPath {
  tab: string;
  /** The buttons that lead from the tab's first screen, in order. */
  buttons?: (string | RegExp)[];
  segment?: string;
  /** Text that the screen shows only once it has its data. */
  content: string | RegExp;
}

/** The main screens, with the demo data. The last five need the operator or the moderator. */
export const SCREENS = {
  map: { tab: 'Airfields', content: 'Details' },
  airfield: { tab: 'Airfields', buttons: ['Details'], content: 'Popham Radio' },
  join: { tab: 'Airfields', buttons: ['Details', /^Runway 26/], content: 'Join downwind' },
  weather: { tab: 'Airfields', buttons: ['Details', 'Weather'], content: 'Suggested runway' },
  forecast: {
    tab: 'Airfields',
    buttons: ['Details', 'Weather'],
    segment: 'Today',
    content: 'Cloud layers',
  },
  food: { tab: 'Airfields', buttons: ['Details', 'Food'], content: 'Within a mile' },
  inbound: { tab: 'Airfields', buttons: ['Details', 'Inbound'], content: 'Arrivals' },
  plans: { tab: 'Plans', content: 'Arrive' },
  pprs: { tab: 'Plans', buttons: ['My PPRs'], content: 'Kemble' },
  bookings: { tab: 'Plans', buttons: [/^G-DEMO booked/], content: 'You' },
  syndicateSettings: {
    tab: 'Plans',
    buttons: [/^G-DEMO booked/, 'Syndicate settings'],
    content: 'Aircraft and rates',
  },
  flyOut: { tab: 'Plans', buttons: [/^Fly-Out to Sandown/], content: 'Share my position' },
  flyIns: { tab: 'Plans', buttons: ['Fly-ins'], content: 'Homebuilders’ weekend' },
  fly: { tab: 'Fly', content: 'Start flight' },
  flights: { tab: 'Logbook', segment: 'Flights', content: 'Total time' },
  costs: { tab: 'Logbook', segment: 'Costs', content: 'Spent on flying' },
  recency: { tab: 'Logbook', segment: 'Recency', content: 'Class 2 medical' },
  totals: { tab: 'Logbook', segment: 'Totals', content: 'Total time' },
  account: { tab: 'Account', content: 'My aircraft' },
  contributions: { tab: 'Account', buttons: [/^My contributions/], content: 'Bembridge' },
  console: { tab: 'Account', buttons: [/^Popham/], content: 'Still to land' },
  inbox: { tab: 'Account', buttons: [/^Popham/, /^PPR inbox/], content: 'G-DMAD' },
  traffic: { tab: 'Account', buttons: [/^Popham/, /^Today’s traffic/], content: 'G-DMAA' },
  reviewQueue: { tab: 'Account', buttons: [/^Review Queue/], content: 'Thruxton' },
  review: { tab: 'Account', buttons: [/^Review Queue/, /^Thruxton/], content: 'Suggested' },
} satisfies Record<string, ScreenPath>;

/** Navigates from any screen that is not a form. It does not wait for `content`. */
export async function openScreen(phone: Phone, { tab, buttons = [], segment }: ScreenPath) {
  const tabControl = phone.getControl('tab', tab);
  await tabControl.or(phone.getControl('button', 'Back')).first().waitFor();
  if (await tabControl.isHidden()) await phone.pressButton('Back');
  await tabControl.click();
  // Pressing the selected tab returns to its first screen.
  await tabControl.click();
  await phone.getControl('button', 'Back').waitFor({ state: 'hidden' });
  for (const name of buttons) await phone.getControl('button', name).first().click();
  if (segment) await phone.selectTab(segment);
}
