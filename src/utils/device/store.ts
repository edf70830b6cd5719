import type { StorePort } from '../subscription';

export const store: StorePort | null = null;
