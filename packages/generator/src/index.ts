export * from './estimate';
export type { PlanRequest } from './brief';
export { generatePlan } from './generate';
export { planOutlook, type BlockOutlook, type PlanOutlook } from './outlook';
export type { PlanResult } from './plan';
export { swapMovement } from './swap';
