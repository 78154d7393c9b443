import type { components } from '../../state/api/schema';

/** The API's request and response types, generated from server/openapi.yaml. */
export type Schemas = components['schemas'];
