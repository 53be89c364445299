import { getMapStyle } from '@garage/core/map/style';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';

export function registerMap(api: Api, { settings }: Context): void {
  api.handle(getMapStyle, () => Promise.resolve({ url: settings.mapStyleUrl }));
}
