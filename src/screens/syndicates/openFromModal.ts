import type { ScreenProps } from '../navigation/types';

/** Closes the modal and opens the syndicate in the Plans tab, where it keeps the tab bar. */
export function openSyndicateFromModal(
  navigation: Pick<ScreenProps<'Tabs'>['navigation'], 'popTo'>,
  syndicateId: string,
): void {
  navigation.popTo('Tabs', {
    screen: 'PlansTab',
    params: { screen: 'Syndicate', params: { syndicateId }, initial: false },
  });
}
