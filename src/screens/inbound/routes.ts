import type { Routes } from '../navigation/types';

export type InboundParamList = Record<never, never>;

export const inboundRoutes: Routes<InboundParamList> = {};
