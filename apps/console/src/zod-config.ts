import { config } from 'zod';

// zod otherwise probes for eval as each schema is built, which the content security policy reports.
config({ jitless: true });
