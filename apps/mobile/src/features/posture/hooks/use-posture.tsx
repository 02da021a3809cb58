import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { watchHinge } from '../data/hinge-sensor';
import { postureOf, type Hinge, type Posture } from '../domain/posture';

const HingeContext = createContext<Hinge | undefined>(undefined);

/** Android's sensor takes one listener, so the whole app shares it. */
export function HingeProvider({ children }: { children: ReactNode }) {
  const [hinge, setHinge] = useState<Hinge>();
  useEffect(() => watchHinge(setHinge), []);
  return <HingeContext value={hinge}>{children}</HingeContext>;
}

export const usePosture = (): Posture => postureOf(useWindowDimensions(), use(HingeContext));
