export { activityOf, currentStreak, type HeatmapDay } from './activity';
export { dayOf, localDayOf, shiftDay } from './days';
export * from './journal';
export { oldestFirst } from './order';
export { bestResult, markPersonalRecords } from './personal-records';
