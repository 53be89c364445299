import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';

export const registerAssistant: (api: Api, context: Context) => void = () => undefined;
