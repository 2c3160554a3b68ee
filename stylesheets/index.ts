export * from './theme';
export * from './themedStyles';
