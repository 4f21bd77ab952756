import { z } from 'zod';

// Zod probes `eval` when a schema is created, which the Content Security Policy reports.
z.config({ jitless: true });
