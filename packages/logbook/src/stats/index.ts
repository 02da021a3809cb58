export * from './activity';
export * from './days';
export * from './journal';
export * from './personal-records';
