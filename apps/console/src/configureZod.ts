import * as z from 'zod';

// The Content Security Policy forbids eval, and the browser reports zod's probe for it as a violation.
// A schema reads this setting when it is constructed, so this module must run before the contract's modules.
z.config({ jitless: true });
