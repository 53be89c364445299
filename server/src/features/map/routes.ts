import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';

export const registerMap: (api: Api, context: Context) => void = () => undefined;
