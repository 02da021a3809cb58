export * from './unreadable';
