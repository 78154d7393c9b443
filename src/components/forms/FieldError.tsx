import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

/** FormScreen provides the function that scrolls an error into view. */
export const RevealErrorContext = createContext<((errorView: View) => void) | null>(null);

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const revealError = useContext(RevealErrorContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) revealError?.(viewRef.current);
  }, [revealError]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}
