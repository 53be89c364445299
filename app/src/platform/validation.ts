import { z } from 'zod';

// zod would compile its checks with `eval`, which the website's content security policy forbids and Hermes runs slowly.
z.config({ jitless: true });
