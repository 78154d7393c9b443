import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes any modal and opens a Fly-Out in the Plans tab. */
export function useOpenFlyOut(): (flyOutId: string) => void {
  const navigation = useNavigation();
  return (flyOutId) =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'PlansTab',
        params: { screen: 'FlyOut', params: { flyOutId }, initial: false, pop: true },
      },
      { pop: true },
    );
}
