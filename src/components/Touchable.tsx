import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a role and dims while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
