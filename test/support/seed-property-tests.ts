import { configureGlobal } from 'fast-check';

const DEFAULT_SEED = 1958;

configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED) });
