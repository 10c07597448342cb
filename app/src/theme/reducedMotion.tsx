import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(true);

export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  // True until the system answers, so that nothing moves for a user who asked for no motion.
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
