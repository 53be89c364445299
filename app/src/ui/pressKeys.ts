import type { Role } from 'react-native';

/** Props that let the keyboard press a control of this role. A phone needs none. */
export const pressKeysOf: (role: Role | undefined) => object | undefined = () => undefined;
