import { useEffect, useState, type ReactNode } from 'react';

/** Leaves its children out until the first frame is drawn, so that what the user came for does not wait for them. */
export function Afterwards({ meanwhile, children }: { meanwhile?: ReactNode; children: ReactNode }): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setIsDrawn(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn ? children : meanwhile;
}
