import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is null while the view has no area. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  }, []);
  return [size, onLayout];
}
