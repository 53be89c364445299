import { createContext, use, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const Neighbours = createContext<{ tallest: number; report: (id: string, height: number) => void } | null>(null);

/** Gives its labels one height, so that fields or figures side by side stay level when only one label wraps. */
export function AlignedLabels({ children }: { children: ReactNode }): ReactNode {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const report = (id: string, height: number): void =>
    setHeights((known) => (known[id] === height ? known : { ...known, [id]: height }));
  return <Neighbours value={{ tallest: Math.max(0, ...Object.values(heights)), report }}>{children}</Neighbours>;
}

export function AlignedLabel({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const neighbours = use(Neighbours);
  if (!neighbours) return children;
  return (
    <View style={{ minHeight: neighbours.tallest, justifyContent: 'flex-end' }}>
      <View onLayout={({ nativeEvent }) => neighbours.report(id, nativeEvent.layout.height)}>{children}</View>
    </View>
  );
}
