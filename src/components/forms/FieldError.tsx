import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

/** FormScreen provides the function that scrolls an error into view and announces it. */
export const RevealErrorContext = createContext<
  ((errorView: View, message: string) => void) | null
>(null);

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const revealError = useContext(RevealErrorContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current && message) revealError?.(viewRef.current, message);
  }, [revealError, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}
