import { z } from 'zod';

export const LANGUAGES = ['en', 'ka', 'ru'] as const;
export const language = z.enum(LANGUAGES);
export type Language = z.infer<typeof language>;
