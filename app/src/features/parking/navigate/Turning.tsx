import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { turnBetween } from '@garage/core/parking/way';

/** Fills its parent and swings to an angle the short way round. The spring also calms a compass's tremble. */
export function Turning({ degrees, children }: { degrees: number; children: ReactNode }): ReactNode {
  const [angle] = useState(() => new Animated.Value(degrees));
  const target = useRef(degrees);

  useEffect(() => {
    target.current += turnBetween(target.current, degrees);
    Animated.spring(angle, {
      toValue: target.current,
      stiffness: 90,
      damping: 16,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [angle, degrees]);

  const rotate = angle.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });
  return <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>{children}</Animated.View>;
}
