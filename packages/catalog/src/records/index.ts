export * from './entitlement';
export * from './entry';
export * from './fields';
export * from './plan';
export * from './profile';
export * from './run';
